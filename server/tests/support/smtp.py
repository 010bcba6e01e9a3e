"""A minimal SMTP server on the loopback interface, without STARTTLS."""

import email
import email.policy
from socketserver import StreamRequestHandler, TCPServer

from processes import find_free_port


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            command = line[:4].decode().upper()
            self.server.commands.append(command)
            if command == "DATA":
                self.wfile.write(b"354 continue\r\n")
                data = b"".join(iter(self.rfile.readline, b".\r\n"))
                message = email.message_from_bytes(data, policy=email.policy.default)
                self.server.messages.append(message)
            replies = {"EHLO": b"250-ready\r\n250 AUTH PLAIN", "QUIT": b"221 closing"}
            self.wfile.write(replies.get(command, b"250 ok") + b"\r\n")


class SmtpServer(TCPServer):
    allow_reuse_address = True

    def __init__(self):
        super().__init__(("127.0.0.1", find_free_port()), SmtpHandler)
        self.address = f"127.0.0.1:{self.server_address[1]}"
        self.commands = []
        self.messages = []
