from castmark.identification.catalog_index import build_catalog_index
from castmark.identification.geometry import Box
from castmark.identification.text_line import TextLine
from tests.factories import build_casting, build_catalog


def build_lines(*texts, confidence=0.99, line_spacing=100):
    return [
        TextLine(text, (confidence,) * len(text), Box(0, index * line_spacing, 200, 20))
        for index, text in enumerate(texts)
    ]


def build_index(releases, castings=None):
    return build_catalog_index(build_catalog(castings or [build_casting()], releases))


def list_release_ids(matches):
    return [match.release.id for match in matches]


def list_reasons(matches):
    return [(match.release.id, match.reason) for match in matches]


def post_image(client, content, mode="card"):
    return client.post("/identify", files={"image": content}, data={"mode": mode})
