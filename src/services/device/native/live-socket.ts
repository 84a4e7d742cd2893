import type { LiveMessage } from '../../api/generated';
import type { LiveSocket } from '../live-socket';

export const nativeLiveSocket: LiveSocket = {
  connect({ url, token, onMessage, onClose }) {
    // The token travels as a subprotocol, which keeps it out of URLs and proxy logs.
    const socket = new WebSocket(url, ['bearer', token]);
    socket.onmessage = ({ data }) => onMessage(JSON.parse(String(data)) as LiveMessage);
    socket.onclose = ({ code }) => onClose(code);
    return () => {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  },
};
