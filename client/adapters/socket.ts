export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called when the connection fails or is lost, but not after `Socket.close`. */
  onClose(code?: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type SocketTransport = (url: string, handlers: SocketHandlers) => Socket;

export const openWebSocket: SocketTransport = (url, { onOpen, onMessage, onClose }) => {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => onOpen();
  webSocket.onmessage = (event) => onMessage(String(event.data));
  // An error is always followed by this event.
  webSocket.onclose = (event) => onClose(event.code);

  return {
    send: (text) => webSocket.send(text),
    close() {
      webSocket.onopen = null;
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
};
