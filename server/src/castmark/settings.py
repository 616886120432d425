"""Server configuration, read from environment variables of the same name in upper case."""

from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: str = "postgresql:///castmark"
