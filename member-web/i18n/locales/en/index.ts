import { common, commonErrors } from './common';

export const en = {
  common,
  errors: {
    ...commonErrors,
  },
};
