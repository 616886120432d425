"""A read-only client of the MediaWiki Action API. It sends one request at a time."""

import time
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from email.utils import mktime_tz, parsedate_tz
from typing import Any

import httpx
import tenacity

from castmark.errors import OperatorError

# The API's limit on `titles` for a client that is not a registered bot.
BATCH_SIZE = 50
MAX_LAG_SECONDS = 5
MAX_ATTEMPT_COUNT = 6
MAX_RETRY_DURATION_SECONDS = 900

_QUERY_PARAMETERS = {
    "action": "query",
    "format": "json",
    "formatversion": "2",
    "maxlag": str(MAX_LAG_SECONDS),
}
_TRANSIENT_ERROR_CODES = ("maxlag", "ratelimited", "internal_api_error")
_EXPONENTIAL_BACKOFF = tenacity.wait_exponential(multiplier=5)


@dataclass
class WikiPage:
    title: str
    wikitext: str = ""
    # The titles that redirect to this page.
    redirects: list[str] = field(default_factory=list)


class WikiRequestError(OperatorError):
    def __init__(self, cause: str) -> None:
        super().__init__(
            f"cannot read the wiki ({cause}). Check WIKI_API_URL and WIKI_USER_AGENT, "
            "or retry later."
        )


class _TransientRequestError(WikiRequestError):
    def __init__(self, cause: str, retry_after_seconds: float = 0) -> None:
        super().__init__(cause)
        self.retry_after_seconds = retry_after_seconds


class WikiClient:
    def __init__(self, http_client: httpx.Client, api_url: str) -> None:
        self._http_client = http_client
        self._api_url = api_url

    def list_transcluding_titles(self, template_title: str) -> list[str]:
        """Return the titles of the articles that transclude `template_title`."""
        results = self._iterate_results(
            list="embeddedin",
            eititle=template_title,
            einamespace="0",
            eifilterredir="nonredirects",
            eilimit="max",
        )
        return [page["title"] for result in results for page in result.get("embeddedin", [])]

    def fetch_pages(self, titles: Sequence[str]) -> list[WikiPage]:
        """Fetch at most BATCH_SIZE `titles`, following redirects and omitting missing pages."""
        results = self._iterate_results(
            titles="|".join(titles),
            redirects="1",
            prop="revisions|redirects",
            rvprop="content",
            rvslots="main",
            rdprop="title",
            rdnamespace="0",
            rdlimit="max",
        )
        # Continuation can distribute the properties of one page over several results.
        pages: dict[str, WikiPage] = {}
        for result in results:
            for record in result.get("pages", []):
                page = pages.setdefault(record["title"], WikiPage(record["title"]))
                page.redirects += [redirect["title"] for redirect in record.get("redirects", [])]
                if revisions := record.get("revisions"):
                    page.wikitext = revisions[0]["slots"]["main"]["content"]
        return [page for page in pages.values() if page.wikitext]

    def _iterate_results(self, **parameters: str) -> Iterator[dict[str, Any]]:
        """Yield the `query` object of each response, until one has no `continue` object."""
        retrying = tenacity.Retrying(
            retry=tenacity.retry_if_exception_type(_TransientRequestError),
            wait=_compute_retry_delay,
            stop=tenacity.stop_after_attempt(MAX_ATTEMPT_COUNT)
            | tenacity.stop_before_delay(MAX_RETRY_DURATION_SECONDS),
            reraise=True,
        )
        continuation: dict[str, str] | None = {}
        while continuation is not None:
            body = retrying(self._send_request, _QUERY_PARAMETERS | parameters | continuation)
            yield body.get("query", {})
            continuation = body.get("continue")

    def _send_request(self, parameters: dict[str, str]) -> dict[str, Any]:
        try:
            response = self._http_client.get(self._api_url, params=parameters)
        except (httpx.TimeoutException, httpx.NetworkError, httpx.RemoteProtocolError) as error:
            raise _TransientRequestError(repr(error)) from error
        except httpx.RequestError as error:
            raise WikiRequestError(repr(error)) from error
        return _parse_response(response)


def _parse_response(response: httpx.Response) -> dict[str, Any]:
    status = f"HTTP status {response.status_code}"
    if response.is_server_error or response.status_code == httpx.codes.TOO_MANY_REQUESTS:
        raise _TransientRequestError(status, _parse_retry_after(response))
    if not response.is_success:
        raise WikiRequestError(status)
    try:
        body: dict[str, Any] = response.json()
    except ValueError as error:
        raise WikiRequestError("the response is not JSON") from error
    # The API reports its own errors, including `maxlag`, with HTTP status 200.
    if api_error := body.get("error"):
        cause = f"API error {api_error['code']}: {api_error['info']}"
        if api_error["code"].startswith(_TRANSIENT_ERROR_CODES):
            raise _TransientRequestError(cause, _parse_retry_after(response))
        raise WikiRequestError(cause)
    return body


def _parse_retry_after(response: httpx.Response) -> float:
    """Return the Retry-After header, a number of seconds or an HTTP date, in seconds."""
    value = response.headers.get("Retry-After", "")
    if value.isdecimal():
        return int(value)
    retry_date = parsedate_tz(value)
    return mktime_tz(retry_date) - time.time() if retry_date else 0


def _compute_retry_delay(retry_state: tenacity.RetryCallState) -> float:
    error = retry_state.outcome.exception() if retry_state.outcome else None
    requested_delay = error.retry_after_seconds if isinstance(error, _TransientRequestError) else 0
    return max(requested_delay, _EXPONENTIAL_BACKOFF(retry_state))
