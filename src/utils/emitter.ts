type Emitter<Event> = {
  /** Returns a function that removes the listener. */
  addListener(listener: (event: Event) => void): () => void;
  emit(event: Event): void;
};

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      listeners.forEach((listener) => listener(event));
    },
  };
}
