id: rest-pagination
title: The blanket that was on no page
topic: Filters, sorting and pages
minutes: 10
scenario: rest-api
brief:
  time: 03:35
  sender: warehouse
  message: Dele gave three products in Blankets the same sale price on the test shop. I scrolled the list, cheapest first. One blanket shows up twice. Another never shows up. It's on my shelf. I'm looking at it.
steps:
  - id: rest-pagination.query-string
    kind: text
    title: Ask for part of a list
    body: |
      A list's path can end with a [query string](term:query-string). It starts at `?`, and `&` separates its **parameters**, each a name and a value.

      ```http run
      GET /v1/products?search=lantern&sort=price_asc
      ```

      ```json
      {
        "items": [
          {"id": 101, "price_cents": 1800},
          {"id": 104, "price_cents": 2499},
          {"id": 102, "price_cents": 4999}
        ],
        "total_count": 3
      }
      ```

      We shorten responses to the fields that matter.

      `search` is a **filter**, which decides what is in the list. So are `category_id` and `in_stock=true`. With several filters, a product must pass all of them.

      `sort` decides only the order. `price_asc` goes from low to high, and `price_desc` from high to low.
  - id: rest-pagination.test-filter
    kind: text
    title: A filter makes two promises
    body: |
      Everything in the list matches, and everything that matches is in the list. You can see the first promise in the response. For the second, you need to know the data, or compare with the whole list.

      Also check that the filter did something. This one is misspelled:

      ```http run
      GET /v1/products?categry_id=2
      ```

      ```json
      {"total_count": 40}
      ```

      Like many APIs, Moonbasket's ignores parameters that it does not know, so you get all 40 products and no error.

      A filter that matches nothing is not an error either. Expect `200` and an empty list.
  - id: rest-pagination.pages
    kind: image
    title: A long list comes in pages
    body: |
      [Pagination](term:pagination) splits a list into pages. `page_size` says how many items fit on one, and `page` picks which one. `total_count` counts all the matches, over every page.

      Forty products at 12 a page need four pages: 12, 12, 12 and 4.

      Test the edges.

      | Request | Moonbasket's answer |
      | --- | --- |
      | The last page | What is left over |
      | One page further, as here | 200, with no items |
      | `page=0` | 422 |
      | `page_size=50` | Accepted |
      | `page_size=51` | 422 |

      Then read every page and collect the IDs. Each should appear exactly once.
    image:
      file: rest-pagination/past-the-end.webp
      alt: An API client asks for page 5 with a page size of 12. The status is 200, the items are empty, the total count is 40 and the marked page count is 4.
  - id: rest-pagination.offset
    kind: text
    title: Why pages slip
    body: |
      For each page, the server sorts the list again and skips some items. The number skipped is the [offset](term:offset). At 12 a page, page 3 has an offset of 24.

      That works only if the order is the same every time. Two things can disturb it.

      | Cause | What happens |
      | --- | --- |
      | The data changes between requests | A new item at the top pushes one you have seen onto the next page |
      | Items have equal values | They may come in any order, and swap between requests |

      For equal values, the sort needs a [tie-breaker](term:tie-breaker): a second field that is different for every item.
  - id: rest-pagination.build-query
    kind: task
    task:
      type: gap
      prompt: Complete the request for the Blankets category, number 3, with the most expensive product first.
      text: GET /v1/products?category_id=3{{separator}}sort={{order}}
      is_code: true
      gaps:
        - id: separator
          accepted: ["&"]
          explanation: An ampersand separates parameters.
          mistakes:
            - answers: ["?"]
              explanation: The question mark appears only once, at the start.
            - answers: [","]
              explanation: A comma would become part of the category's value.
        - id: order
          accepted: [price_desc]
          explanation: Descending goes from high to low.
          mistakes:
            - answers: [price_asc]
              explanation: That puts the cheapest first.
      hints:
        - The query string has already started.
        - Which sign joins one parameter to the next?
        - Do you want prices to rise or fall down the list?
      explanation: One parameter filters, the other sorts, and `&` joins them.
  - id: rest-pagination.run-count
    kind: task
    task:
      type: typed
      prompt: With any mission switched off, run this in the sandbox. How many products of category 4, Stargazing, are in stock, over all the pages?
      evidence: |
        ```http setup
        GET /v1/products?category_id=4&in_stock=true&page_size=4
        ```
      accepted: ["6", six, 6 products]
      mistakes:
        - answers: ["4", four]
          explanation: That is only the first page.
        - answers: ["7", seven]
          explanation: That includes a sold-out product. Keep both filters.
        - answers: ["2", two]
          explanation: That is the number of pages.
      hints:
        - The response holds only one page of items.
        - Look below the list.
        - One field counts every match.
      explanation: "`total_count` is 6. Four are on this page, and two are on the next."
  - id: rest-pagination.last-page
    kind: task
    task:
      type: gap
      prompt: A search matches 23 products, and the page size is 5. What should the last page be?
      text: It is page {{number}}, and it holds {{count}} products.
      gaps:
        - id: number
          accepted: ["5", five]
          explanation: Four full pages hold 20, so one more is needed.
          mistakes:
            - answers: ["4", four]
              explanation: Four pages hold only 20 products.
        - id: count
          accepted: ["3", three]
          explanation: 23 minus 20 leaves 3.
          mistakes:
            - answers: ["5", five]
              explanation: The last page is not full.
      hints:
        - How many full pages can you make?
        - How many products do they hold?
        - The rest need a page too.
      explanation: The page count rounds up. Rounding down would lose the last products.
  - id: rest-pagination.compare-pages
    kind: task
    task:
      type: multi
      prompt: You repeat Rosa's scroll on the test shop, two to a page. The category holds products 116 to 122. Which two problems do the pages show?
      evidence: |
        | Page | IDs | Prices in cents |
        | --- | --- | --- |
        | 1 | 121, 119 | 1650, 3200 |
        | 2 | 118, 116 | 3500, 6000 |
        | 3 | 116, 122 | 6000, 6000 |
        | 4 | 120 | 14900 |
      options:
        - id: product-116
          text: Product 116 appears twice
          correct: true
          explanation: It ends page 2 and starts page 3.
        - id: product-117
          text: Product 117 never appears
          correct: true
          explanation: The repeated product took its place.
        - id: prices-out
          text: The prices are out of order
          explanation: No price is lower than the one before it.
        - id: last-page
          text: The last page is too short
          explanation: Seven products leave one for page 4.
      hints:
        - Counting the items is not enough.
        - Write out the seven IDs that you expect.
        - Cross each one off as you read the pages.
      explanation: There are seven items in the right price order, and the list is still wrong.
  - id: rest-pagination.cause
    kind: task
    task:
      type: single
      prompt: Products 116, 117 and 122 all cost 6,000 cents there, and nobody is changing the data. What do you suggest to Tomas?
      options:
        - id: sort-price
          text: Sort by price, and then by ID
          correct: true
          explanation: No two IDs are equal, so the order is the same for every page.
        - id: sort-price-then
          text: Sort by price, and then by category
          explanation: These three share a category, so they would still tie.
        - id: app-hide
          text: Have the app hide any repeated product
          explanation: The missing blanket would still be missing.
        - id: make-every
          text: Make every page one product larger
          explanation: That only moves the page break. Another tie will land on it.
      hints:
        - Where does the page break fall?
        - What decides the order of those three now?
        - You need something that no two products share.
      explanation: Equal prices left the order open, and each request settled it differently.
resolution:
  time: 04:10
  title: A tie, broken
  body: The products with equal prices swapped places between requests, so one crossed the page break and another slipped behind it. Tomas adds the ID as a tie-breaker. You can now test a list's filters, its order and its pages.
cards:
  - id: rest-pagination.card-query
    front: How are two parameters written in a query string?
    back: After one `?`, joined by `&`, as in `?page=2&sort=name`.
  - id: rest-pagination.card-filter
    front: Which two things do you check about a filter?
    back: That everything returned matches, and that nothing matching is left out.
  - id: rest-pagination.card-empty
    front: What should a list answer when nothing matches?
    back: Status 200 with an empty list.
  - id: rest-pagination.card-walk
    front: How do you check that pagination loses nothing?
    back: Read every page, and check that each ID appears exactly once.
  - id: rest-pagination.card-tie
    front: Why does a sorted, paged list need a tie-breaker?
    back: Items with equal values can otherwise swap places between requests.
questions:
  - id: rest-pagination.question-offset
    prompt: Pages start at 1 and hold 20 items. How many items does the server skip for page 4?
    options:
      - id: value-60
        text: "60"
        correct: true
        explanation: It skips three full pages.
      - id: value-80
        text: "80"
        explanation: That would skip page 4 as well.
      - id: value-61
        text: "61"
        explanation: That is the position of the page's first item.
      - id: value-20
        text: "20"
        explanation: That is the offset of page 2.
  - id: rest-pagination.question-filter-data
    prompt: You test `in_stock=true` in a shop where everything is in stock. All products come back. What have you learned?
    options:
      - id: little-nothing
        text: Little, as nothing had to be left out
        correct: true
        explanation: You need something that the filter should leave out.
      - id: sold-out
        text: That sold-out products are correctly left out
        explanation: There were none to leave out.
      - id: filter-being
        text: That the filter is being ignored
        explanation: A working filter gives this result too.
      - id: page-size
        text: That the page size is too large
        explanation: Page size has no part in filtering.
  - id: rest-pagination.question-text-sort
    prompt: Sorted from low to high, prices come back as 1200, 14900, 499, 650. What is the likely defect?
    options:
      - id: they-sorted
        text: They are sorted as text
        correct: true
        explanation: Compared character by character, 1 comes before 4 and 6.
      - id: they-sorted-from
        text: They are sorted from high to low
        explanation: Then 14900 would be first.
      - id: sort-no
        text: The sort has no tie-breaker
        explanation: No two prices are equal.
      - id: offset-one
        text: The offset is one too large
        explanation: That would skip an item, and keep the order.
  - id: rest-pagination.question-new-item
    prompt: A list shows the newest orders first. Between your requests for pages 1 and 2, one order is placed. What do you expect with offsets?
    options:
      - id: last-order
        text: The last order of page 1 appears again on page 2
        correct: true
        explanation: The new order pushed everything down by one.
      - id: new-order
        text: The new order appears at the top of page 2
        explanation: It belongs at the top of page 1.
      - id: one-older
        text: One older order is skipped
        explanation: That happens when an earlier item is removed.
      - id: page-2
        text: Page 2 is refused with a 409
        explanation: The server does not remember your first request.
  - id: rest-pagination.question-huge-page
    prompt: Why should an API limit `page_size`?
    options:
      - id: one-huge
        text: One huge request could overload the server
        correct: true
        explanation: A limit caps the work that one request can ask for.
      - id: json-cannot
        text: JSON cannot hold more than 50 items
        explanation: JSON has no such limit.
      - id: large-pages
        text: Large pages cannot be sorted
        explanation: The whole list is sorted, whatever the page size.
      - id: filters-apply
        text: Filters apply only to small pages
        explanation: Filters apply before paging.
