type Query {
  "One product, or null with an error."
  product(id: ID!): Product
  "A page of 1 to 50 products. Pass a page's endCursor as after to get the next."
  products(
    first: Int! = 10
    after: String
    search: String
    categoryId: ID
    sort: ProductSort! = FEATURED
  ): ProductConnection
  categories: [Category!]!
  "The customer that your token belongs to."
  me: Customer!
  basket: Basket!
  "One of your orders."
  order(id: ID!): Order
  "Your orders, newest first."
  orders(status: OrderStatus): [Order!]!
}

type Mutation {
  addToBasket(productId: ID!, quantity: Int! = 1): Basket
  setQuantity(productId: ID!, quantity: Int!): Basket
  removeFromBasket(productId: ID!): Basket
  applyCoupon(code: String!): Basket
  "Orders the items, or without them, the basket."
  placeOrder(items: [ItemInput!]): Order
  "Card 4242 is approved, 0002 is declined and 0119 times out."
  payOrder(id: ID!, card: String! = "4242"): Order
  cancelOrder(id: ID!): Order
  addReview(input: ReviewInput!): Review
}

type Product {
  id: ID!
  name: String!
  description: String!
  priceCents: Int!
  "In dollars."
  price: Float! @deprecated(reason: "Use priceCents.")
  "What the shop pays for it. For staff only."
  costCents: Int
  stock: Int!
  category: Category!
  "The average of its ratings, or null if it has none."
  rating: Float
  "1 to 50 reviews, newest first."
  reviews(first: Int! = 5): [Review!]!
}

type ProductConnection {
  edges: [ProductEdge!]!
  nodes: [Product!]!
  pageInfo: PageInfo!
  totalCount: Int!
}

type ProductEdge {
  cursor: String!
  node: Product!
}

type PageInfo {
  hasNextPage: Boolean!
  endCursor: String
}

type Category {
  id: ID!
  name: String!
  "1 to 50 of its products."
  products(first: Int! = 10): [Product!]!
}

type Review {
  id: ID!
  rating: Int!
  "Null if the customer left only stars."
  comment: String
  author: Customer
  product: Product!
  createdAt: String!
}

type Customer {
  id: ID!
  firstName: String!
  "For the customer only."
  email: String!
  "For the customer only. Null if they gave none."
  phone: String
  "For the customer only."
  street: String
}

type Basket {
  items: [Item!]!
  couponCode: String
  subtotalCents: Int!
  discountCents: Int!
  deliveryCents: Int!
  totalCents: Int!
}

type Item {
  product: Product!
  quantity: Int!
  totalCents: Int!
}

type Order {
  id: ID!
  status: OrderStatus!
  items: [Item!]!
  couponCode: String
  subtotalCents: Int!
  discountCents: Int!
  deliveryCents: Int!
  totalCents: Int!
  "Null until the order ships."
  trackingNumber: String
  createdAt: String!
}

input ItemInput {
  productId: ID!
  quantity: Int!
}

input ReviewInput {
  productId: ID!
  "1 to 5."
  rating: Int!
  "10 to 500 characters."
  comment: String!
}

enum ProductSort {
  FEATURED
  PRICE_ASC
  PRICE_DESC
  NAME
}

enum OrderStatus {
  PLACED
  PAID
  PACKED
  SHIPPED
  DELIVERED
  CANCELLED
  RETURNED
}
