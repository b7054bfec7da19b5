export interface TcpEndpoint {
  host: string;
  port: number;
}

export interface TcpConnectionListener {
  /** The listener may keep `bytes`. */
  onData(bytes: Uint8Array): void;
  /** The connection failed or the peer closed it. Not called after `close`. */
  onClose(): void;
}

export interface TcpConnection {
  /** Never blocks. Bytes wait in a queue, also while connecting. */
  write(bytes: Uint8Array): void;
  /** Bytes that `write` has accepted and the operating system has not. */
  getQueuedByteCount(): number;
  /** Discards the queued bytes. */
  close(): void;
}

export interface TcpServerListener {
  onConnection(
    connection: TcpConnection,
    remoteHost: string,
  ): TcpConnectionListener;
  /** The operating system closed the listening socket. */
  onClose(): void;
}

export interface TcpServer {
  port: number;
  /** Accepted connections stay open. */
  close(): void;
}

export interface LocalAddress {
  interfaceName: string;
  /** IPv4, in dotted notation. */
  host: string;
}

/** No listener is called from within a method of this interface or of its sockets. */
export interface Tcp {
  /** Port 0 selects a free port. Throws if `port` is in use. */
  listen(port: number, listener: TcpServerListener): TcpServer;
  connect(
    endpoint: TcpEndpoint,
    listener: TcpConnectionListener,
  ): TcpConnection;
  /** Excludes loopback and cellular interfaces. */
  listLocalAddresses(): LocalAddress[];
}
