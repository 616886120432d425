"""Exchange rate route."""

import logging
from http import HTTPStatus

from fastapi import APIRouter, HTTPException, Request, Response

from castmark.errors import OperatorError
from castmark.exchange_rates.rates import load_exchange_rates
from castmark.exchange_rates.schemas import ExchangeRates
from castmark.schemas import ErrorReply

logger = logging.getLogger(__name__)

router = APIRouter(tags=["exchange rates"])


@router.get(
    "/exchange-rates",
    responses={
        HTTPStatus.SERVICE_UNAVAILABLE: {"model": ErrorReply, "description": "Unreadable rates"}
    },
)
def get_exchange_rates(request: Request, response: Response) -> ExchangeRates:
    """Return the latest euro reference rates of the European Central Bank that the server has."""
    try:
        exchange_rates = load_exchange_rates(request.app.state.settings.exchange_rates_file)
    except OperatorError as error:
        logger.error("%s", error)
        raise HTTPException(
            HTTPStatus.SERVICE_UNAVAILABLE, "The exchange rates file is unreadable."
        ) from error
    response.headers["Cache-Control"] = "public, max-age=3600"
    return exchange_rates
