import { StyleSheet } from 'react-native';

/** Equal columns, which align across the rows of the comparison table. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  column: { flex: 1 },
});
