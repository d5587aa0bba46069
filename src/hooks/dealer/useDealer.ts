import { fetchDealer } from '../../services/dealer';
import type { Dealer } from '../../types/api';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

export function useDealer(): RecordQuery<Dealer> {
  return useRecordQuery(['dealer'], fetchDealer);
}
