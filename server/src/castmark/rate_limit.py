"""Request rate limits for each client address, counted in the memory of this process."""

import math
import time
from http import HTTPStatus

import limits
from fastapi.responses import JSONResponse
from limits.storage import MemoryStorage
from limits.strategies import FixedWindowRateLimiter
from starlette.types import ASGIApp, Receive, Scope, Send

from castmark.settings import Settings


class RateLimitMiddleware:
    """Reply 429 to a request above its limit, before any of its body is read."""

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._limiter = FixedWindowRateLimiter(MemoryStorage())
        self._identify_limit = limits.RateLimitItemPerMinute(settings.identify_requests_per_minute)
        self._default_limit = limits.RateLimitItemPerMinute(settings.requests_per_minute)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        rejection = self._count_request(scope) if scope["type"] == "http" else None
        await (rejection or self._app)(scope, receive, send)

    def _count_request(self, scope: Scope) -> JSONResponse | None:
        """Count the request, and return the 429 reply if it exceeds the limit."""
        is_identify = scope["path"] == "/identify"
        limit = self._identify_limit if is_identify else self._default_limit
        client_host, _port = scope["client"] or ("", 0)
        key = ("identify" if is_identify else "default", client_host)
        if self._limiter.hit(limit, *key):
            return None
        reset_time = self._limiter.get_window_stats(limit, *key).reset_time
        return JSONResponse(
            {"detail": f"The request rate exceeds {limit}."},
            HTTPStatus.TOO_MANY_REQUESTS,
            {"Retry-After": str(math.ceil(reset_time - time.time()))},
        )
