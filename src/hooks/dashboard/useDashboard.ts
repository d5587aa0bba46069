import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { fetchDashboard } from '../../services/dashboard';
import type { Dashboard } from '../../types/api';
import { type RecordQuery, useRecordQuery } from '../data/useRecordQuery';

const queryKey = ['dashboard'];

export function useDashboard(): RecordQuery<Dashboard> {
  const queryClient = useQueryClient();
  const query = useRecordQuery(queryKey, fetchDashboard);

  // A tab stays mounted, so returning to it would not refetch stale figures.
  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({ queryKey, stale: true }, { cancelRefetch: false });
    }, [queryClient]),
  );

  return query;
}
