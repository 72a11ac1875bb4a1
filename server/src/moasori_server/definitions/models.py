from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from moasori_server.database import Base


class Word(Base):
    __tablename__ = "words"

    id: Mapped[str] = mapped_column(String(9), primary_key=True)
    dictionary_entry_id: Mapped[int | None]
    # An ordered list of {"pos", "text"}: always read and replaced whole.
    definitions: Mapped[list[dict[str, str]]] = mapped_column(JSON)
    is_imported: Mapped[bool]
