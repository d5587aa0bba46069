import type { QueryStatus } from '../api';
import type { SelectOption } from '../list';

export type QueryRoutes = {
  QueryList: { status?: QueryStatus };
  QueryForm: { product?: SelectOption; equipment?: SelectOption };
  QueryThread: { queryId: string };
};
