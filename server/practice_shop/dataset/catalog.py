"""The authored tables: categories, products and coupons."""

from datetime import date

from practice_shop.domain.entities import Category, Coupon, Product

CATEGORIES = (
    Category(1, "Lanterns"),
    Category(2, "Tea"),
    Category(3, "Blankets"),
    Category(4, "Stargazing"),
    Category(5, "Sleep"),
    Category(6, "Books and games"),
)

COUPONS = (
    Coupon("NIGHT10", discount_cents=1000, min_subtotal_cents=5000, expires_on=None),
    Coupon("SPRING5", discount_cents=500, min_subtotal_cents=3000, expires_on=date(2026, 5, 31)),
    Coupon("STARS20", discount_cents=2000, min_subtotal_cents=15000, expires_on=date(2026, 12, 31)),
)

# Columns: id, category_id, name, price_cents, stock, description.
PRODUCTS = (
    Product(
        101,
        1,
        "Paper moon lantern",
        1800,
        34,
        "A round rice-paper shade that glows like a full moon. Folds flat.",
    ),
    Product(
        102,
        1,
        "Brass storm lantern",
        4999,
        12,
        "Solid brass with a glass chimney that keeps its flame in any wind.",
    ),
    Product(
        103,
        1,
        "Firefly string lights",
        1450,
        58,
        "Forty warm lights on a thin copper wire, 13 feet long.",
    ),
    Product(
        104,
        1,
        "Camp lantern",
        2499,
        25,
        "A rechargeable lantern with three brightness levels and a 30-hour battery.",
    ),
    Product(
        105,
        1,
        "Beeswax candle",
        900,
        80,
        "Poured in small batches. Burns for 20 hours and smells faintly of honey.",
    ),
    Product(
        106,
        1,
        "Crescent night light",
        2500,
        40,
        "A soft amber crescent that switches itself on at dusk.",
    ),
    Product(
        107, 1, "Red-light headlamp", 2150, 3, "Lights the path without spoiling your night vision."
    ),
    Product(
        108, 1, "Mushroom bedside lamp", 5800, 0, "A glass cap on a ceramic stem. Tap it to dim."
    ),
    Product(
        109,
        2,
        "Chamomile tea",
        650,
        120,
        "Whole chamomile flowers in a tin. Makes 30 cups, with no caffeine.",
    ),
    Product(110, 2, "Midnight mint tea", 725, 64, "Peppermint and spearmint in 20 paper bags."),
    Product(
        111, 2, "Lavender cocoa", 1100, 45, "Dark drinking chocolate with a pinch of lavender."
    ),
    Product(
        112,
        2,
        "Cast-iron teapot",
        4200,
        9,
        "Keeps four cups hot for an hour. Comes with a steel strainer.",
    ),
    Product(
        113,
        2,
        "Constellation mug",
        1500,
        52,
        "A 12-ounce stoneware mug with the Big Dipper on its side.",
    ),
    Product(
        114,
        2,
        "Night-shift flask",
        2800,
        18,
        "Double-walled steel that keeps a drink hot until sunrise.",
    ),
    Product(115, 2, "Wildflower honey", 850, 1, "A small jar of raw honey with a wooden dipper."),
    Product(
        116,
        3,
        "Wool blanket",
        7499,
        14,
        "A heavy plaid blanket with a fringe, large enough for two.",
    ),
    Product(
        117, 3, "Weighted blanket", 11900, 6, "Fifteen pounds of quilted calm in a washable cover."
    ),
    Product(
        118,
        3,
        "Starry picnic blanket",
        3500,
        22,
        "Soft on top and waterproof below. Rolls up with a strap.",
    ),
    Product(119, 3, "Cloud pillow", 3200, 30, "A plump cloud in brushed cotton."),
    Product(
        120, 3, "Down sleeping bag", 14900, 4, "Warm down to 25°F, and packs to the size of a loaf."
    ),
    Product(121, 3, "Hot water bottle", 1650, 37, "Natural rubber in a knitted cover."),
    Product(
        122,
        3,
        "Two-person hammock",
        7500,
        11,
        "Striped cotton with ropes and tree straps included.",
    ),
    Product(
        123,
        4,
        "Star map poster",
        2000,
        48,
        "The northern sky in gold ink on deep blue paper, 18 by 24 inches.",
    ),
    Product(
        124, 4, "Star wheel", 1200, 66, "Turn it to the date and hour to see what is overhead."
    ),
    Product(
        125,
        4,
        "Beginner's telescope",
        18900,
        5,
        "A 70 mm refractor on a tripod. Shows the rings of Saturn.",
    ),
    Product(
        126,
        4,
        "Night binoculars",
        8499,
        10,
        "Wide 7 x 50 lenses that gather light long after sunset.",
    ),
    Product(127, 4, "Moon globe", 4500, 0, "Every crater and sea in relief, on a walnut stand."),
    Product(
        128, 4, "Pocket compass", 1375, 29, "A brass compass with a needle that glows in the dark."
    ),
    Product(
        129, 4, "Glow-in-the-dark stars", 499, 150, "Sixty stick-on stars for a bedroom ceiling."
    ),
    Product(130, 5, "Silk sleep mask", 1900, 44, "Blocks all light and weighs almost nothing."),
    Product(
        131,
        5,
        "Sunrise alarm clock",
        5000,
        16,
        "Wakes you with 30 minutes of slowly growing light.",
    ),
    Product(132, 5, "Felt slippers", 3400, 21, "Wool felt with a quiet suede sole."),
    Product(133, 5, "Bed socks", 1000, 73, "Thick, striped and loose at the ankle."),
    Product(134, 5, "Pillow mist", 1250, 2, "Two sprays of lavender and cedar before bed."),
    Product(135, 5, "Rain sound machine", 3999, 13, "Twelve kinds of rain, with a sleep timer."),
    Product(
        136,
        6,
        "Dream journal",
        1600,
        39,
        "A cloth-bound notebook with 160 dotted pages and a ribbon.",
    ),
    Product(
        137,
        6,
        "Field guide to owls",
        2250,
        17,
        "Nineteen owls, their calls and where to find them.",
    ),
    Product(
        138, 6, "Clip-on reading light", 1399, 55, "Lights your page and lets everyone else sleep."
    ),
    Product(139, 6, "Galaxy jigsaw puzzle", 2600, 20, "A spiral galaxy in 1,000 pieces."),
    Product(
        140,
        6,
        "Moon phase calendar",
        1150,
        31,
        "A wall calendar that shows the moon for every night of the year.",
    ),
)
