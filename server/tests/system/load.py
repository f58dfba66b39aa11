"""Devices that push and upload without pause, and repeat what was not acknowledged."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from io import BytesIO
from random import randbytes
from threading import Event

import httpx2
from PIL import Image

from tests.support.entries import create_media_entry, create_task_entry
from tests.support.sync import send_push
from tests.system.processes import POLL_INTERVAL_SECONDS, wait_until

DEVICE_COUNT = 3
MAX_UPLOADS_PER_DEVICE = 500


def encode_random_photo():
    buffer = BytesIO()
    Image.frombytes("RGB", (64, 64), randbytes(64 * 64 * 3)).save(buffer, "PNG")
    return buffer.getvalue()


def download_file(member, media_id):
    return member.get(f"/media/{media_id}").content


class LoadStoppedError(Exception):
    pass


class Load:
    """Assigns tasks to the tenant's worker, each with a photo, while its context is open."""

    def __init__(self, tenant):
        self.tenant = tenant
        self.acknowledged_task_ids = []
        self.acknowledged_files = {}
        self.is_stopped = Event()
        self.executor = ThreadPoolExecutor(DEVICE_COUNT)

    def __enter__(self):
        self.devices = [self.executor.submit(self.run_device) for _ in range(DEVICE_COUNT)]
        return self

    def __exit__(self, *_error):
        self.is_stopped.set()
        self.executor.shutdown()
        for device in self.devices:
            device.result()

    def wait_for_uploads(self, upload_count):
        """Wait for this many more acknowledgements, or for a device to fail."""
        expected_count = len(self.acknowledged_files) + upload_count
        wait_until(
            lambda: (
                len(self.acknowledged_files) >= expected_count
                or any(device.done() for device in self.devices)
            ),
            f"{expected_count} uploads are acknowledged",
        )

    def send_until_answered(self, send_request):
        """Repeat after a lost connection or a 503. Any other failure fails the test."""
        while not self.is_stopped.is_set():
            with suppress(httpx2.TransportError):
                if (response := send_request()).status_code != 503:
                    return response.raise_for_status().json()
            self.is_stopped.wait(POLL_INTERVAL_SECONDS * 4)
        raise LoadStoppedError

    def send_task_with_photo(self):
        member = self.tenant.supervisor
        task = create_task_entry(assigneeId=self.tenant.worker.user_id)
        media = create_media_entry("tasks", task["docId"])
        push = self.send_until_answered(lambda: send_push(member, [task, media]))
        assert [result["outcome"] for result in push["results"]] == ["applied", "applied"]
        self.acknowledged_task_ids.append(task["docId"])

        content = encode_random_photo()
        fields = {"id": media["docId"], "orgId": str(member.org_id)}
        files = {"file": ("photo.png", content, "image/png")}
        self.send_until_answered(lambda: member.post("/media", data=fields, files=files))
        self.acknowledged_files[media["docId"]] = content

    def run_device(self):
        with suppress(LoadStoppedError):
            for _ in range(MAX_UPLOADS_PER_DEVICE):
                self.send_task_with_photo()
