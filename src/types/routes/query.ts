import type { SelectOption } from '../list';

export type QueryRoutes = {
  QueryForm: { product?: SelectOption; equipment?: SelectOption };
  QueryThread: { queryId: string };
};
