#!/usr/bin/env bash
# Creates the Git repository of the version control lessons in directory $1.
# Authors and dates are fixed, so the commit hashes match the lessons.
set -euo pipefail

create_commit() {
  GIT_AUTHOR_DATE="$1" GIT_COMMITTER_DATE="$1" git commit --quiet --all --message "$2"
}

git init --quiet --initial-branch main "$1"
cd "$1"
git config user.name Tomas
git config user.email tomas@moonbasket.example

printf 'PAGE_SIZE = 12\nSORT = "name"\nBANNER = False\n' >catalog.py
printf 'def get_limit(product):\n    return min(10, product.stock)\n' >basket.py
printf 'def get_label(stock):\n    if stock == 0:\n        return "Sold out"\n    return "In stock"\n' >stock.py
printf 'def get_discount(subtotal):\n    if subtotal >= 5000:\n        return 1000\n    return 0\n' >coupon.py
echo 'Retuns take 30 days.' >help.txt
cat >delivery.py <<'END'
def get_fee(subtotal, discount):
    amount = subtotal - discount
    if amount >= 7500:
        return 0
    return 500
END
cat >test_shop.py <<'END'
from coupon import get_discount
from stock import get_label


def test_sold_out():
    assert get_label(0) == "Sold out"


def test_coupon_at_minimum():
    assert get_discount(5000) == 1000


def test_coupon_below_minimum():
    assert get_discount(4999) == 0
END
git add .
create_commit 2026-12-14T10:00Z 'Add the shop rules'
sed -i 's/PAGE_SIZE = 12/PAGE_SIZE = 24/' catalog.py
create_commit 2026-12-15T09:10Z 'Show 24 products a page'
sed -i 's/Retuns/Returns/' help.txt
create_commit 2026-12-15T11:25Z 'Fix a typo in the help'
sed -i '/amount = /d; s/if amount/if subtotal/' delivery.py
create_commit 2026-12-15T14:40Z 'Tidy up, no real change'
sed -i 's/BANNER = False/BANNER = True/' catalog.py
create_commit 2026-12-15T16:05Z 'Turn on the sale banner'

git switch --quiet --create low-stock main
sed -i 's/    return "In stock"/    if stock <= 3:\n        return "Almost gone"\n&/' stock.py
create_commit 2026-12-16T09:00Z 'Warn when stock is low'

git switch --quiet --create sale-limit main
sed -i 's/min(10,/min(3,/' basket.py
create_commit 2026-12-16T10:00Z 'Limit sale goods to 3'

git switch --quiet --create stock-text main
sed -i 's/stock == 0/stock < 0/' stock.py
create_commit 2026-12-16T11:00Z 'Handle negative stock'

git switch --quiet --create sale-coupon main
sed -i 's/>= 5000/>= 500/' coupon.py
create_commit 2026-12-16T12:00Z 'Prepare coupons for the sale'

git switch --quiet main
