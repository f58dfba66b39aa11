import asyncio
from dataclasses import replace

import httpx2
from anyio.to_thread import current_default_thread_limiter

from shiftproof.database import MAX_CONNECTION_COUNT
from shiftproof.main import create_app

THREAD_COUNT = 2


async def send_burst(app, member, request_count):
    current_default_thread_limiter().total_tokens = THREAD_COUNT
    async with httpx2.AsyncClient(
        transport=httpx2.ASGITransport(app), base_url="http://testserver"
    ) as client:
        burst_member = replace(member, client=client)
        return await asyncio.gather(
            *(burst_member.get("/notifications") for _ in range(request_count))
        )


def test_burst_of_more_requests_than_threads_and_connections_is_served(settings, tenant):
    request_count = MAX_CONNECTION_COUNT + THREAD_COUNT + 1

    responses = asyncio.run(send_burst(create_app(settings), tenant.worker, request_count))

    assert {response.status_code for response in responses} == {200}
