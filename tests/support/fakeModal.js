// The preset's Modal mock omits `onDismiss`, which iOS calls after a modal has been dismissed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = jest.requireActual('react');
  return {
    __esModule: true,
    default: function Modal(props) {
      const wasVisibleRef = useRef(props.visible);
      useEffect(() => {
        if (wasVisibleRef.current && !props.visible) props.onDismiss?.();
        wasVisibleRef.current = props.visible;
      });
      return props.visible ? createElement('Modal', props) : null;
    },
  };
});
