/** Returns `defer(task)`, which runs it in a task of its own. A chain of timers would wait 4 ms each. */
export function createDefer() {
  const tasks = [];
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => tasks.shift()();
  return (task) => {
    tasks.push(task);
    port2.postMessage(null);
  };
}
