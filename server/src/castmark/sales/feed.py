"""Downloads the operator's sales feed."""

from pathlib import Path

import httpx

from castmark.errors import OperatorError

REQUEST_TIMEOUT_SECONDS = 60


def download_feed(
    url: str, output_path: Path, *, transport: httpx.BaseTransport | None = None
) -> None:
    """Stream `url` to `output_path`. Raise OperatorError unless all of it arrives."""
    try:
        with (
            httpx.Client(timeout=REQUEST_TIMEOUT_SECONDS, transport=transport) as client,
            client.stream("GET", url, follow_redirects=True) as response,
            output_path.open("wb") as file,
        ):
            if not response.is_success:
                raise _build_error(f"HTTP status {response.status_code}")
            file.writelines(response.iter_bytes())
    except httpx.HTTPError as error:
        raise _build_error(type(error).__name__) from None


def _build_error(cause: str) -> OperatorError:
    """Build an error that omits the URL, which can contain an access token."""
    return OperatorError(f"cannot download SALES_FEED_URL ({cause}).")
