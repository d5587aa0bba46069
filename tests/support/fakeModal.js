// The preset's Modal mock omits `onShow`, and `onDismiss`, which iOS calls after the dismissal.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = jest.requireActual('react');
  return {
    __esModule: true,
    default: function Modal(props) {
      const wasVisibleRef = useRef(false);
      useEffect(() => {
        if (!wasVisibleRef.current && props.visible) props.onShow?.();
        if (wasVisibleRef.current && !props.visible) props.onDismiss?.();
        wasVisibleRef.current = props.visible;
      });
      return props.visible ? createElement('Modal', props) : null;
    },
  };
});
