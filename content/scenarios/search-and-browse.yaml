id: search-and-browse
title: The products nobody can find
order: 3
difficulty: easy
topic: Test cases and checklists
mission:
  time: "23:15"
  sender: product-manager
  message: We stock 40 products, and a few haven't sold once since the catalog was rebuilt. I think people can't find them. Write a checklist for search, the filters, sorting and the pages, and work through every line of it.
requirements:
  - id: search-and-browse.search
    title: Search
    text: Search finds every product whose name contains the typed text. Capital and small letters count as the same.
  - id: search-and-browse.spaces
    title: Spaces in a search
    text: Spaces before and after the typed text are ignored.
  - id: search-and-browse.no-results
    title: No results
    text: When nothing matches, the page says so and links back to all products.
  - id: search-and-browse.categories
    title: Categories
    text: Choosing a category shows only its products, and keeps the current search and sort order.
  - id: search-and-browse.in-stock
    title: In stock only
    text: "**In stock only** hides the sold-out products and no others."
    boundaries:
      - { value: "0", expected: Hidden }
      - { value: "1", expected: Shown }
  - id: search-and-browse.sorting
    title: Sorting
    text: Sorting by price orders all products by their amount, and sorting by name orders them from A to Z.
  - id: search-and-browse.page-size
    title: Page size
    text: A page shows at most 12 products, and no product is on more than one page.
    boundaries:
      - { value: "12", expected: Last on page 1 }
      - { value: "13", expected: First on page 2 }
  - id: search-and-browse.all-pages
    title: Reaching every product
    text: "**Next** leads through all the products in the list, down to the last one."
    boundaries:
      - { value: "40", expected: Last on page 4 }
defects:
  - id: search-case-sensitive
    requirement: search-and-browse.search
    kind: validation
    hints:
      - People type the same word in different ways.
      - Search for one word twice, once with a capital letter.
    severity: high
    severity_reason: Many customers type a capital first letter, and they are told that the shop has nothing to sell them.
    report:
      title: Search finds nothing when the text has a capital letter
      steps:
        - Open the home page.
        - Type Lantern, with a capital L, and tap Search.
      expected: The same 3 products as for "lantern".
      actual: The page says "No products found".
    after_incomplete_fix: A capital first letter works, but capitals anywhere else, as in LANTERN, still find nothing.
    signature:
      subject: search, query
      condition: capital, capitalized, uppercase, upper case, case sensitive, big letter, caps, case, lowercase, lower case, small letter, large letter, different results
      wrong: sensitive, nothing, empty, 0, refused, not result, not product, not accepted, only lowercase, only small
      correct: find, found, same, insensitive, 3
      unless: description, misspelled, typo
  - id: search-keeps-outer-spaces
    requirement: search-and-browse.spaces
    kind: validation
    hints:
      - Phone keyboards add something invisible when you accept a suggested word.
      - Search for a word that works, then again with a space after it.
    severity: medium
    severity_reason: It happens easily on a phone and the cause is invisible, but the same search without the space works.
    report:
      title: Search finds nothing when the text starts or ends with a space
      steps:
        - Open the home page.
        - Type lantern followed by one space, and tap Search.
      expected: The space is ignored and 3 products are found.
      actual: The page says "No products found".
    signature:
      subject: search, query
      condition: space, blank, not trim
      wrong: nothing, empty, 0, break, refused, not result, not product, not accepted
      correct: find, found, same, ignore, trim, 3
      unless: middle, between, inside
  - id: in-stock-filter-hides-last-unit
    requirement: search-and-browse.in-stock
    kind: boundary
    hints:
      - Count the sold-out products, then see how many the filter takes away.
      - Look in Tea for the product that is closest to selling out, with the filter off and then on.
    severity: medium
    severity_reason: A product that could be sold is hidden, but only for its last unit and only with the filter on.
    report:
      title: In stock only hides a product that has 1 left
      steps:
        - Choose the Tea category. Wildflower honey is marked "Only 1 left".
        - Turn on In stock only.
      expected: Wildflower honey stays in the list.
      actual: Wildflower honey disappears, and the count drops from 7 products to 6.
    signature:
      subject: in stock, stock filter, filter, honey
      condition: 1, last, honey, available
      wrong: missing, remove, exclude, filter out, not list, treat sold, as sold
      correct: stay, show, shown, remain, visible
      unless: sold out product, sold out missing, missing sold out, out of stock product, stock 0
  - id: price-sorted-as-text
    requirement: search-and-browse.sorting
    kind: sorting-and-paging
    hints:
      - A list can look sorted at a glance. Read every price.
      - Sort by price and see where products under $10 and over $100 end up.
    severity: medium
    severity_reason: Sorting by price can't be trusted, though every product can still be found and bought.
    report:
      title: Sorting by price orders by the first digits, so $119.00 comes before $12.00
      steps:
        - Open the home page.
        - 'Choose "Price: low to high".'
        - Read the first five prices.
      expected: Prices rise from the cheapest, $4.99.
      actual: The prices are $10.00, $11.00, $11.50, $119.00 and $12.00.
    signature:
      subject: sort, low high, high low, order by price
      condition: price, 119, low high, high low, expensive, cheap
      wrong: text, string, alphabet*, lexicograph*, first digit, 119, wrong, mixed, random, not order, not correct, not accepted, out of order, jumbled, messy, 100 10, between, middle, among
      correct: numeric*, 4.99, ascending
      unless: name, equal price, same price
  - id: page-repeats-product
    requirement: search-and-browse.page-size
    kind: sorting-and-paging
    hints:
      - Look closely at the place where one page ends and the next begins.
      - Note the last product on page 1 before you tap Next.
    severity: low
    severity_reason: A repeated product looks careless, but it hides nothing and stops no one from buying.
    report:
      title: The last product of a page is repeated at the top of the next page
      steps:
        - Open the home page and scroll to the last product, Cast-iron teapot.
        - Tap Next.
      expected: Page 2 has 12 products and starts with Constellation mug.
      actual: Page 2 has 13 products and starts with Cast-iron teapot again.
    signature:
      subject: page, pagination, teapot
      condition: product, teapot
      wrong: duplicate, again, same product, same teapot, both pages, on 2 pages, overlap, 13, 2 times, also page, also first
      correct: once, only 1 page, unique
  - id: last-page-missing
    requirement: search-and-browse.all-pages
    kind: sorting-and-paging
    hints:
      - The page tells you how many products there are. Does that fit the number of pages?
      - Divide 40 products by 12 a page, then go to the end of the list.
    severity: high
    severity_reason: A tenth of the catalog is invisible to everyone who browses, and they have no reason to search for it.
    report:
      title: The last page of the catalog is missing, so 4 of 40 products can't be reached
      steps:
        - Open the home page, which says "40 products".
        - Tap Next until it is disabled.
      expected: There are 4 pages, and the last ends with Moon phase calendar.
      actual: The list stops at "Page 3 of 3" with Dream journal. The last 4 products never appear.
    signature:
      subject: page, pagination, next, catalog
      condition: 3, 4, 36, 40, last, fourth, final, end, remaining
      wrong: missing, 36, 3 of 3, only 3 pages, stop 3, end 3, disable 3, unreachable, not reach, not appear, not 4, not fourth, not page, 3 pages, only 3
      correct: 4 pages, 4 of 4, all 40
      unless: 4 of 4, only 4, filter, search, category, jump, page number
