import hashlib
from typing import Annotated

from fastapi import APIRouter, HTTPException, Query, Request, Response, status

from moasori_server.definitions.loader import DefinitionsLoader
from moasori_server.definitions.schemas import WordDefinitions, WordId
from moasori_server.schemas import ErrorResponse

# Five minutes bounds how long a cache serves definitions that an import has replaced.
CACHE_CONTROL = "public, max-age=300"

router = APIRouter()


def matches_etag(if_none_match: str, etag: str) -> bool:
    """Compare weakly (RFC 9110, 13.1.2), since a compressing proxy prefixes the tag with W/."""
    return any(tag.strip().removeprefix("W/") in (etag, "*") for tag in if_none_match.split(","))


@router.get(
    "/definitions",
    operation_id="getDefinitions",
    response_model=WordDefinitions,
    responses={
        status.HTTP_304_NOT_MODIFIED: {"description": "If-None-Match holds the current ETag"},
        status.HTTP_404_NOT_FOUND: {"model": ErrorResponse},
        status.HTTP_503_SERVICE_UNAVAILABLE: {"model": ErrorResponse},
    },
)
async def get_definitions(
    request: Request, word_id: Annotated[WordId, Query(alias="wordId")]
) -> Response:
    loader: DefinitionsLoader = request.app.state.definitions_loader
    word = await loader.find_definitions(word_id)
    if word is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, f"Unknown wordId {word_id}")

    body = word.model_dump_json().encode()
    etag = f'"{hashlib.blake2b(body, digest_size=12).hexdigest()}"'
    headers = {"ETag": etag, "Cache-Control": CACHE_CONTROL}
    if matches_etag(request.headers.get("if-none-match", ""), etag):
        return Response(status_code=status.HTTP_304_NOT_MODIFIED, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
