import { common, commonErrors } from './common';

export const zh = {
  common,
  errors: {
    ...commonErrors,
  },
};
