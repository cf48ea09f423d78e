export type Tasks = ReturnType<typeof createTasks>;

/** Work under way, by name, so that what is no longer wanted can be cancelled. */
export function createTasks() {
  const running = new Map<string, AbortController>();

  function cancel(name: string) {
    const task = running.get(name);
    running.delete(name);
    task?.abort();
  }

  return {
    /** Cancels the earlier task of this name. */
    begin(name: string) {
      cancel(name);
      const task = new AbortController();
      running.set(name, task);
      return task.signal;
    },
    cancel,
    cancelAll: () => [...running.keys()].forEach(cancel),
  };
}
