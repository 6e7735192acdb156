/** An immutable state with listeners. The two arrow functions fit `useSyncExternalStore`. */
export class Store<State> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  getState = (): State => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  protected setState(state: State): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
