export interface UdpEndpoint {
  /** IPv4, in dotted notation. */
  address: string;
  port: number;
}

export interface UdpSocketOptions {
  /** 1..65535. Android cannot report a port that the system chose. */
  port: number;
  allowsBroadcast?: boolean;
  onDatagram(bytes: Uint8Array, sender: UdpEndpoint): void;
  /** Called once, asynchronously, unless the socket is closed first. */
  onBind(isBound: boolean): void;
}

export interface UdpSocket {
  /** Never throws. A datagram sent while the socket is not bound is dropped. */
  sendDatagram(
    bytes: Uint8Array,
    destination: UdpEndpoint,
    onError?: () => void,
  ): void;
  /** Datagrams that were sent before this call still leave. */
  close(): void;
}

/** The system can close a background app's sockets with no event, so reopen them on foreground. */
export interface Udp {
  openSocket(options: UdpSocketOptions): UdpSocket;
}
