import time
from email.utils import formatdate

import httpx
import pytest

from castmark.catalog.wiki.client import MAX_ATTEMPT_COUNT, WikiClient, WikiPage
from castmark.errors import OperatorError

COMET_RECORD = {"title": "Comet", "revisions": [{"slots": {"main": {"content": "Text"}}}]}


@pytest.fixture(autouse=True)
def retry_delays(monkeypatch):
    delays = []
    monkeypatch.setattr(time, "sleep", delays.append)
    return delays


@pytest.fixture
def requests():
    return []


@pytest.fixture
def create_client(requests):
    """Return a factory of clients whose transport returns or raises `outcomes` in order."""

    def create_scripted_client(*outcomes):
        def handle_request(request):
            outcome = outcomes[len(requests)]
            requests.append(request)
            if isinstance(outcome, Exception):
                raise outcome
            return outcome

        http_client = httpx.Client(transport=httpx.MockTransport(handle_request))
        return WikiClient(http_client, "https://wiki.example/api.php")

    return create_scripted_client


def build_response(continuation=None, **query):
    body = {"continue": continuation} if continuation else {"batchcomplete": True}
    return httpx.Response(200, json=body | {"query": query})


def build_api_error(code, headers=None):
    return httpx.Response(200, json={"error": {"code": code, "info": "Detail"}}, headers=headers)


def test_titles_of_all_continued_responses_are_listed(create_client):
    client = create_client(
        build_response({"eicontinue": "0|7", "continue": "-||"}, embeddedin=[{"title": "Comet"}]),
        build_response(embeddedin=[{"title": "Meteor"}]),
    )

    assert client.list_transcluding_titles("Template:Casting") == ["Comet", "Meteor"]


def test_request_has_only_the_latest_continuation(create_client, requests):
    continuation = {"rdcontinue": "Comet|9", "continue": "||revisions"}
    client = create_client(
        build_response({"rvcontinue": "7|8", "continue": "||"}),
        build_response(continuation),
        build_response(),
    )

    client.fetch_pages(["Comet"])

    assert dict(requests[2].url.params) == dict(requests[0].url.params) | continuation


def test_properties_of_a_page_are_merged_across_responses(create_client):
    client = create_client(
        build_response(
            {"rdcontinue": "Comet|9", "continue": "||revisions"},
            pages=[COMET_RECORD | {"redirects": [{"title": "Comet GT"}]}],
        ),
        build_response(pages=[{"title": "Comet", "redirects": [{"title": "Meteor"}]}]),
    )

    assert client.fetch_pages(["Comet"]) == [WikiPage("Comet", "Text", ["Comet GT", "Meteor"])]


def test_missing_page_is_omitted(create_client):
    client = create_client(build_response(pages=[{"title": "Comet", "missing": True}]))

    assert client.fetch_pages(["Comet"]) == []


@pytest.mark.parametrize(("name", "expected_value"), [("maxlag", "5"), ("redirects", "1")])
def test_page_request_has_parameter(create_client, requests, name, expected_value):
    create_client(build_response()).fetch_pages(["Comet"])

    assert requests[0].url.params[name] == expected_value


@pytest.mark.parametrize(
    "failure",
    [
        build_api_error("maxlag"),
        build_api_error("ratelimited"),
        httpx.Response(429),
        httpx.Response(503),
        httpx.ReadTimeout("timed out"),
        httpx.ConnectError("refused"),
    ],
)
def test_transient_failure_is_retried(create_client, failure):
    client = create_client(failure, build_response(pages=[COMET_RECORD]))

    assert client.fetch_pages(["Comet"]) == [WikiPage("Comet", "Text")]


def test_retry_delay_doubles(create_client, retry_delays):
    create_client(*[httpx.Response(503)] * 3, build_response()).fetch_pages(["Comet"])

    assert retry_delays == [5, 10, 20]


@pytest.mark.parametrize(
    "failure",
    [
        build_api_error("maxlag", headers={"Retry-After": "42"}),
        httpx.Response(429, headers={"Retry-After": "42"}),
    ],
)
def test_retry_after_sets_the_delay(create_client, retry_delays, failure):
    create_client(failure, build_response()).fetch_pages(["Comet"])

    assert retry_delays == [42]


def test_retry_after_can_be_a_date(create_client, retry_delays, monkeypatch):
    monkeypatch.setattr(time, "time", lambda: 1_800_000_000)
    failure = httpx.Response(503, headers={"Retry-After": formatdate(1_800_000_090, usegmt=True)})

    create_client(failure, build_response()).fetch_pages(["Comet"])

    assert retry_delays == [90]


def test_retry_after_beyond_the_retry_duration_fails_immediately(create_client, retry_delays):
    client = create_client(httpx.Response(429, headers={"Retry-After": "86400"}))

    with pytest.raises(OperatorError, match="HTTP status 429"):
        client.fetch_pages(["Comet"])
    assert retry_delays == []


def test_retries_stop_at_the_attempt_limit(create_client, requests):
    client = create_client(*[httpx.Response(503)] * 10)

    with pytest.raises(OperatorError, match="HTTP status 503"):
        client.fetch_pages(["Comet"])
    assert len(requests) == MAX_ATTEMPT_COUNT


@pytest.mark.parametrize(
    ("failure", "expected_message"),
    [
        (httpx.Response(403), "HTTP status 403"),
        (httpx.Response(200, html="<p>Sign in</p>"), "not JSON"),
        (build_api_error("readapidenied"), "readapidenied: Detail"),
    ],
)
def test_permanent_failure_is_not_retried(create_client, requests, failure, expected_message):
    with pytest.raises(OperatorError, match=expected_message):
        create_client(failure).fetch_pages(["Comet"])
    assert len(requests) == 1
