"""The customer's profile, address, password and membership."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, replace

from practice_shop.domain.entities import Customer
from practice_shop.domain.errors import ErrorKind, InvalidFieldError, ShopError
from practice_shop.domain.state import Address, ShopState

MAX_NAME_LENGTH = 50
MAX_EMAIL_LENGTH = 100
MAX_ADDRESS_LINE_LENGTH = 60
MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 64
PHONE_DIGIT_COUNT = 10
NAME_PUNCTUATION = " .-'\u2019"
EMAIL_PATTERN = re.compile(r"[^@\s]+@[^@\s.]+(\.[^@\s.]+)+")
PHONE_SEPARATOR_PATTERN = re.compile(r"[\s().-]")


class CustomerNameError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("name", f"Enter a name of up to {MAX_NAME_LENGTH} letters.")


class EmailError(InvalidFieldError):
    def __init__(self) -> None:
        super().__init__("email", "Enter an email address like name@mail.example.")


class PasswordLengthError(InvalidFieldError):
    def __init__(self) -> None:
        message = f"Use {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        super().__init__("password", message)


def is_letter(character: str) -> bool:
    """Include combining marks, which many scripts need to spell a name."""
    return unicodedata.category(character)[0] in "LM"


def parse_address_line(field: str, text: str, *, is_required: bool = True) -> str:
    line = text.strip()
    if is_required and not line:
        raise InvalidFieldError(field, f"Enter the {field}.")
    if len(line) > MAX_ADDRESS_LINE_LENGTH:
        raise InvalidFieldError(field, f"Use up to {MAX_ADDRESS_LINE_LENGTH} characters.")
    return line


class AccountPolicy:
    def parse_name(self, text: str) -> str:
        name = " ".join(text.split())
        letters = [character for character in name if character not in NAME_PUNCTUATION]
        if not letters or not all(map(is_letter, letters)) or len(name) > MAX_NAME_LENGTH:
            raise CustomerNameError
        return name

    def parse_email(self, text: str) -> str:
        email = text.strip().lower()
        if len(email) > MAX_EMAIL_LENGTH or not EMAIL_PATTERN.fullmatch(email):
            raise EmailError
        return email

    def parse_phone(self, text: str) -> str | None:
        if not text.strip():
            return None
        digits = PHONE_SEPARATOR_PATTERN.sub("", text)
        if not re.fullmatch(f"[0-9]{{{PHONE_DIGIT_COUNT}}}", digits):
            raise InvalidFieldError("phone", f"Enter {PHONE_DIGIT_COUNT} digits.")
        return digits

    def parse_apartment(self, text: str) -> str:
        return parse_address_line("apartment", text, is_required=False)

    def parse_zip_code(self, text: str) -> str:
        if not re.fullmatch("[0-9]{5}", text.strip()):
            raise InvalidFieldError("zip_code", "Enter a ZIP code of 5 digits.")
        return text.strip()

    def apply_profile(
        self, customer: Customer, name: str, email: str, phone: str | None
    ) -> Customer:
        return replace(customer, name=name, email=email, phone=phone)

    def check_password(self, password: str) -> None:
        if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
            raise PasswordLengthError

    def check_password_confirmation(self, password: str, confirmation: str) -> None:
        if password != confirmation:
            raise InvalidFieldError("confirmation", "The passwords don't match.")


@dataclass
class AccountService:
    state: ShopState
    initial_customers: Sequence[Customer]
    policy: AccountPolicy

    def get_customer(self, customer_id: int) -> Customer:
        """Return any customer. The caller decides which fields the learner may see."""
        for customer in (self.state.customer, *self.initial_customers):
            if customer.id == customer_id:
                return customer
        raise ShopError(ErrorKind.NOT_FOUND, "customer_not_found", "We can't find that customer.")

    def update_profile(self, name: str, email: str, phone: str) -> None:
        self.state.customer = self.policy.apply_profile(
            self.state.customer,
            self.policy.parse_name(name),
            self.policy.parse_email(email),
            self.policy.parse_phone(phone),
        )

    def set_membership(self, is_member: bool) -> None:
        self.state.customer = replace(self.state.customer, is_member=is_member)

    def change_password(self, password: str, confirmation: str) -> None:
        """Validate `password` and discard it, because a learner may type a real one."""
        self.policy.check_password(password)
        self.policy.check_password_confirmation(password, confirmation)

    def parse_address(self, address: Address) -> Address:
        return Address(
            name=self.policy.parse_name(address.name),
            street=parse_address_line("street", address.street),
            apartment=self.policy.parse_apartment(address.apartment),
            city=parse_address_line("city", address.city),
            zip_code=self.policy.parse_zip_code(address.zip_code),
        )
