import { common, commonErrors } from './common';

export const es = {
  common,
  errors: {
    ...commonErrors,
  },
};
