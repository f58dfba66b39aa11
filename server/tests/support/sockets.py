"""Opens and reads the realtime socket through the in-process client."""

from contextlib import contextmanager

from fastapi import WebSocketDisconnect


@contextmanager
def open_socket(member):
    with member.client.websocket_connect(f"/ws?token={member.access_token}") as socket:
        yield socket


def receive_close_code(socket):
    try:
        while True:
            socket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code
