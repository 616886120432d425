"""The output of OCR and the input of ranking."""

from dataclasses import dataclass

from castmark.identification.geometry import Box


@dataclass(frozen=True)
class TextLine:
    # Upper-case ASCII.
    text: str
    # The recognizer's probability for each character of `text`.
    character_confidences: tuple[float, ...]
    box: Box

    @property
    def confidence(self) -> float:
        return sum(self.character_confidences) / max(1, len(self.text))
