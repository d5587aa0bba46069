import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useActiveSession } from '../../context/UserContext';
import type { SqlConnection } from '../../types/device';

/**
 * Reads the phone's database, and reads it again after each change while the screen is focused.
 * `selectData` must be a stable function. A read error goes to the error boundary.
 */
export function useLocalQuery<Data>(
  selectData: (connection: SqlConnection) => Promise<Data>,
): Data | undefined {
  const { database } = useActiveSession().storage;
  const [result, setResult] = useState<{ data?: Data; error?: unknown }>({});

  useFocusEffect(
    useCallback(() => {
      const loadData = (): void =>
        void database.runTask(selectData).then(
          (data) => setResult({ data }),
          (error: unknown) => setResult({ error }),
        );
      loadData();
      return database.changeEvents.addListener(loadData);
    }, [database, selectData]),
  );

  if (result.error) throw result.error;
  return result.data;
}
