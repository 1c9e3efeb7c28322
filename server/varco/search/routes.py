from varco.auth.decorators import allow_anonymous
from varco.coordinates import Coordinates
from varco.openapi import Blueprint
from varco.search import service
from varco.search.schemas import SearchQuerySchema, SuggestionListSchema

blueprint = Blueprint("search", __name__)


@blueprint.get("/search")
@allow_anonymous
@blueprint.arguments(SearchQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, SuggestionListSchema)
def search_suggestions(
    query: str, proximity: Coordinates | None = None
) -> dict[str, list[service.Suggestion]]:
    """Suggest places and addresses, those near `proximity` first unless `q` names a town."""
    return {"suggestions": service.find_suggestions(query, proximity)}
