"""Errors that the command line reports as one line, without a traceback."""


class OperatorError(Exception):
    """Invalid operator input or configuration. The message names the cause and the remedy."""
