"""Generates the customers table."""

import unicodedata
from datetime import UTC, datetime, timedelta
from itertools import product
from random import Random

from practice_shop.domain.entities import Customer

CUSTOMER_COUNT = 200

LEARNER_CUSTOMER = Customer(
    id=1,
    name="Robin Ellis",
    email="robin.ellis@mail.example",
    phone=None,
    street="12 Juniper Lane",
    city="Portland",
    zip_code="97205",
    is_member=False,
    created_at=datetime(2026, 1, 1, 21, 5, tzinfo=UTC),
)
"""The customer that a learner is signed in as."""

# fmt: off
FIRST_NAMES = (
    "Aisha", "Amara", "Ana", "Ben", "Carlos", "Chloe", "Daniel", "Diego", "Elena", "Emma",
    "Farid", "Grace", "Hana", "Ibrahim", "Isla", "Jamal", "José", "Kenji", "Lena", "Liam",
    "Lucy", "Marcus", "Mei", "Nadia", "Noah", "Olivia", "Omar", "Ravi", "Rosa", "Sofia",
    "Tariq", "Theo", "Uma", "Victor", "Yara", "Zoë",
)
LAST_NAMES = (
    "Adams", "Baker", "Bennett", "Chen", "Cohen", "Diaz", "Foster", "García", "Haddad", "Hughes",
    "Ito", "Johnson", "Khan", "Kim", "Kowalski", "Larsen", "Lee", "Martin", "Müller", "Nguyen",
    "Novak", "O'Brien", "Okafor", "Patel", "Reed", "Rossi", "Silva", "Smith-Jones", "Walker",
)
STREETS = (
    "Alder Street", "Birch Avenue", "Canal Road", "Cedar Court", "Harbor Way", "Hill Street",
    "Lake Drive", "Maple Avenue", "Mill Lane", "Orchard Road", "Park Place", "Willow Street",
)
# City, ZIP code and telephone area code.
CITIES = (
    ("Atlanta", "30308", "404"), ("Austin", "78704", "512"), ("Boston", "02116", "617"),
    ("Chicago", "60614", "312"), ("Denver", "80205", "303"), ("Madison", "53703", "608"),
    ("New York", "10025", "212"), ("Phoenix", "85004", "602"), ("Portland", "97205", "503"),
    ("San Diego", "92103", "619"), ("Seattle", "98103", "206"), ("Tampa", "33606", "813"),
)
# fmt: on
EMAIL_DOMAINS = ("mail.example", "post.example", "inbox.example")


def build_email(name: str, domain: str) -> str:
    ascii_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    local_part = ascii_name.lower().replace(" ", ".").replace("'", "")
    return f"{local_part}@{domain}"


def generate_customers(random: Random) -> tuple[Customer, ...]:
    all_names = [" ".join(parts) for parts in product(FIRST_NAMES, LAST_NAMES)]
    customers = [LEARNER_CUSTOMER]
    for name in random.sample(all_names, CUSTOMER_COUNT - 1):
        previous = customers[-1]
        city, zip_code, area_code = random.choice(CITIES)
        # 555-0100 to 555-0199 are reserved for fiction.
        phone = f"{area_code}55501{random.randrange(100):02}"
        customers.append(
            Customer(
                id=previous.id + 1,
                name=name,
                email=build_email(name, random.choice(EMAIL_DOMAINS)),
                phone=phone if random.random() < 0.7 else None,
                street=f"{random.randint(2, 480)} {random.choice(STREETS)}",
                city=city,
                zip_code=zip_code,
                is_member=random.random() < 0.25,
                created_at=previous.created_at + timedelta(seconds=random.randint(600, 190_000)),
            )
        )
    return tuple(customers)
