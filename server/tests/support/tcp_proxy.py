"""A proxy in front of the test database, for simulating outages without stopping MySQL."""

import select
import socket
import threading
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        proxy = self.server
        if not proxy.is_accepting:
            return
        with suppress(OSError), socket.create_connection(proxy.target_address) as upstream:
            proxy.client_sockets.append(self.request)
            peers = {self.request: upstream, upstream: self.request}
            while True:
                source = select.select(list(peers), [], [])[0][0]
                data = source.recv(65536)
                if not data:
                    return
                if not proxy.is_stalled:
                    peers[source].sendall(data)


class TcpProxy(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, target_address):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        self.target_address = target_address
        self.is_accepting = True
        self.is_stalled = False
        self.client_sockets = []
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def drop_connections(self):
        for client_socket in self.client_sockets:
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)

    def server_close(self):
        self.shutdown()
        self.drop_connections()
        super().server_close()
