from typing import Annotated

from pydantic import Field, StringConstraints

from moasori_server.schemas import CamelCaseModel

WordId = Annotated[str, StringConstraints(pattern=r"^[0-9]{1,9}$")]


class Definition(CamelCaseModel):
    pos: str
    text: str


class WordDefinitions(CamelCaseModel):
    word_id: str
    definitions: list[Definition]


class SeedRecord(CamelCaseModel):
    word_id: WordId
    dictionary_entry_id: int | None
    definitions: list[Definition] = Field(min_length=1)
