import '@react-native-segmented-control/segmented-control';

// The library reads this prop, but its type declarations omit it.
declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    testIDS?: string[];
  }
}
