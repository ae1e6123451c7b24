"""Validation defects that each affect a whole equivalence class of input."""

import re

from practice_shop.defects.definition import Defect
from practice_shop.domain.account import AccountPolicy, CustomerNameError, EmailError
from practice_shop.domain.errors import InvalidFieldError


class EmailFormatUnchecked(AccountPolicy):
    def parse_email(self, text: str) -> str:
        if not text.strip():
            raise EmailError
        return text.strip().lower()


class EmailDomainUnchecked(AccountPolicy):
    def parse_email(self, text: str) -> str:
        if "@" not in text:
            raise EmailError
        return text.strip().lower()


class NameRejectsPunctuation(AccountPolicy):
    def parse_name(self, text: str) -> str:
        if re.search("[-'\u2019]", text):
            raise CustomerNameError
        return super().parse_name(text)


class NameRejectsHyphen(AccountPolicy):
    def parse_name(self, text: str) -> str:
        if "-" in text:
            raise CustomerNameError
        return super().parse_name(text)


class PhoneAcceptsLetters(AccountPolicy):
    def parse_phone(self, text: str) -> str | None:
        if any(character.isalpha() for character in text):
            return text.strip()
        return super().parse_phone(text)


class PasswordRejectsSpaces(AccountPolicy):
    def check_password(self, password: str) -> None:
        super().check_password(password)
        if " " in password:
            raise InvalidFieldError("password", "This password isn't allowed.")


class ConfirmationIgnored(AccountPolicy):
    def check_password_confirmation(self, password: str, confirmation: str) -> None:
        return


class ZipCodeParsedAsInteger(AccountPolicy):
    def parse_zip_code(self, text: str) -> str:
        return super().parse_zip_code(super().parse_zip_code(text).lstrip("0"))


DEFECTS = (
    Defect("email-format-unchecked", EmailFormatUnchecked, EmailDomainUnchecked),
    Defect("name-rejects-punctuation", NameRejectsPunctuation, NameRejectsHyphen),
    Defect("phone-accepts-letters", PhoneAcceptsLetters),
    Defect("password-rejects-spaces", PasswordRejectsSpaces),
    Defect("password-confirmation-ignored", ConfirmationIgnored),
    Defect("zip-code-rejects-leading-zero", ZipCodeParsedAsInteger),
)
