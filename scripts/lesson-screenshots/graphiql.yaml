graphql-queries/product:
  query: |
    {
      product(id: 105) {
        name
        stock
      }
    }
  marks: ['"stock": 80']
graphql-schema/introspection:
  query: |
    {
      __type(name: "PageInfo") {
        fields { name }
      }
    }
  marks: ['__type(name: "PageInfo")']
graphql-variables/variables:
  query: |
    query Stock($id: ID!) {
      product(id: $id) {
        name
        stock
      }
    }
  variables: '{"id": "107"}'
  marks: ['{"id": "107"}']
graphql-mutations/add:
  query: |
    mutation {
      addToBasket(
        productId: 105
        quantity: 2
      ) { subtotalCents }
    }
  marks: ['"subtotalCents": 1800']
graphql-errors/not-found:
  query: |
    {
      product(id: 999) { name }
    }
  marks: ['"product": null', PRODUCT_NOT_FOUND]
graphql-pagination/page:
  query: |
    {
      products(first: 1) {
        nodes { name }
        pageInfo {
          endCursor
          hasNextPage
        }
      }
    }
  marks: ['"endCursor": "MTAx"']
graphql-limits/too-costly:
  query: |
    {
      products(first: 50) {
        nodes {
          reviews(first: 20) {
            rating
          }
        }
      }
    }
  marks: [The query costs]
