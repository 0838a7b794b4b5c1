const NAME = 'sobriety';
const channel = new BroadcastChannel(NAME);

/** @type {import('./windows.js').Windows} */
export const windows = {
  exclusive: async (work) => navigator.locks.request(NAME, work),
  announce: (topic) => channel.postMessage(topic),
  onAnnounce(topic, listener) {
    /** @param {MessageEvent} event */
    const receive = ({ data }) => data === topic && listener();
    channel.addEventListener('message', receive);
    return () => channel.removeEventListener('message', receive);
  },
};
