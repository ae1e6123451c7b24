"""Categories, products and reviews."""

from datetime import datetime
from typing import Annotated

from fastapi import APIRouter, Query

from glowbug.core.schemas import Schema
from practice_shop.domain.catalog import Availability, ProductQuery, ProductSort, get_availability
from practice_shop.domain.entities import Category, Product, Review
from practice_shop.domain.shop import Shop
from practice_shop.storefront.api.dependencies import CurrentShop, InputText
from practice_shop.storefront.presentation import PresentationPolicy

router = APIRouter()


class ImageView(Schema):
    url: str
    alt: str


class ProductView(Schema):
    id: int
    name: str
    price_cents: int
    stock: int
    availability: Availability
    category_id: int
    description: str
    image: ImageView
    average_rating: float | None
    review_count: int


class ProductPageView(Schema):
    page: int
    page_count: int
    total_count: int
    products: list[ProductView]


class ReviewView(Schema):
    id: int
    author: str
    is_own: bool
    rating: int
    comment: str | None
    created_at: datetime


class ReviewInput(Schema):
    rating: int
    comment: InputText


def build_image_view(shop: Shop, product: Product) -> ImageView:
    policy = shop.create_policy(PresentationPolicy)
    return ImageView(
        url=f"images/products/{policy.get_image_filename(product)}",
        alt=policy.get_image_description(product),
    )


def build_product_view(shop: Shop, product: Product) -> ProductView:
    ratings = shop.reviews.summarize_ratings(product.id)
    return ProductView(
        **vars(product),
        availability=get_availability(product),
        image=build_image_view(shop, product),
        average_rating=ratings.average,
        review_count=ratings.review_count,
    )


def build_review_view(shop: Shop, review: Review) -> ReviewView:
    return ReviewView(
        **vars(review),
        author=shop.reviews.get_author_name(review),
        is_own=review.customer_id == shop.state.customer.id,
    )


@router.get("/categories")
async def list_categories(shop: CurrentShop) -> list[Category]:
    return list(shop.categories)


@router.get("/products")
async def search_products(
    shop: CurrentShop,
    search: InputText = "",
    category: int | None = None,
    in_stock_only: Annotated[bool, Query(alias="inStock")] = False,
    sort: ProductSort = ProductSort.FEATURED,
    page: int = 1,
) -> ProductPageView:
    result = shop.catalog.search_products(ProductQuery(search, category, in_stock_only, sort, page))
    return ProductPageView(
        page=result.page,
        page_count=result.page_count,
        total_count=result.total_count,
        products=[build_product_view(shop, product) for product in result.products],
    )


@router.get("/products/{product_id}")
async def get_product(shop: CurrentShop, product_id: int) -> ProductView:
    return build_product_view(shop, shop.catalog.get_product(product_id))


@router.get("/products/{product_id}/reviews")
async def list_reviews(shop: CurrentShop, product_id: int) -> list[ReviewView]:
    return [build_review_view(shop, review) for review in shop.reviews.list_reviews(product_id)]


@router.post("/products/{product_id}/reviews", status_code=201)
async def add_review(shop: CurrentShop, product_id: int, body: ReviewInput) -> ReviewView:
    return build_review_view(shop, shop.reviews.add_review(product_id, body.rating, body.comment))


@router.delete("/reviews/{review_id}", status_code=204)
async def delete_review(shop: CurrentShop, review_id: int) -> None:
    shop.reviews.delete_review(review_id)
