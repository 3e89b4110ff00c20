"""Create the content tables."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def create_content_table(table_name: str, *record_columns: sa.Column[Any]) -> None:
    op.create_table(
        table_name,
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("source_id", sa.Integer(), sa.ForeignKey("sources.id", ondelete="SET NULL")),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("is_missing", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("is_hidden", sa.Boolean(), server_default=sa.false(), nullable=False),
        sa.Column("version", sa.Integer(), server_default="1", nullable=False),
        sa.Column(
            "changed_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
        sa.Column("changed_by", sa.Text(), nullable=True),
        *record_columns,
    )


def upgrade() -> None:
    op.create_table(
        "content_freshness",
        sa.Column("record_type", sa.String(40), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("record_type", name=op.f("pk_content_freshness")),
    )
    create_content_table(
        "articles",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("excerpt", sa.Text(), nullable=False),
        sa.Column("body_html", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("author", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("is_breaking", sa.Boolean(), nullable=False),
        sa.Column("breaking_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("promotion_priority", sa.Integer(), nullable=True),
        sa.Column("promoted_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "is_breaking_active", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("assigned_priority", sa.Integer(), nullable=True),
        sa.Column(
            "effective_priority",
            sa.Integer(),
            sa.Computed("GREATEST(priority, assigned_priority)", persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_articles_category_feed",
        "articles",
        ["category", "effective_priority", "published_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_missing AND NOT is_hidden"),
    )
    op.create_index(
        "ix_articles_feed",
        "articles",
        ["effective_priority", "published_at", "id"],
        unique=False,
        postgresql_where=sa.text("NOT is_missing AND NOT is_hidden"),
    )
    op.create_index(
        "ix_articles_ranked",
        "articles",
        ["id"],
        unique=False,
        postgresql_where=sa.text("assigned_priority IS NOT NULL"),
    )
    create_content_table(
        "beach_ranks",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("beach_id", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lon", sa.Float(), nullable=True),
    )
    op.create_index(op.f("ix_beach_ranks_date"), "beach_ranks", ["date"], unique=False)
    create_content_table(
        "beaches",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=True),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lon", sa.Float(), nullable=True),
    )
    create_content_table(
        "cameras",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("thumb_url", sa.Text(), nullable=True),
        sa.Column("stream_url", sa.Text(), nullable=False),
        sa.Column("online", sa.Boolean(), nullable=False),
        sa.Column(
            "is_flagged_offline", sa.Boolean(), server_default=sa.text("false"), nullable=False
        ),
        sa.Column("is_stream_down", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("playlist_hash", sa.Text(), nullable=True),
        sa.Column("playlist_changed_at", sa.DateTime(timezone=True), nullable=True),
    )
    create_content_table(
        "cruise_calls",
        sa.Column("ship", sa.Text(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("line", sa.Text(), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("arrive_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("depart_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(op.f("ix_cruise_calls_arrive_at"), "cruise_calls", ["arrive_at"], unique=False)
    create_content_table(
        "daily_info",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name_days", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column("meaning", sa.Text(), nullable=False),
        sa.Column("example", sa.Text(), nullable=False),
    )
    op.create_index(op.f("ix_daily_info_date"), "daily_info", ["date"], unique=False)
    create_content_table(
        "events",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("category", sa.String(40), nullable=False),
        sa.Column("venue", sa.Text(), nullable=False),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("poster_url", sa.Text(), nullable=True),
        sa.Column("price_text", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_all_day", sa.Boolean(), nullable=False),
        sa.Column("series_id", sa.Text(), nullable=True),
    )
    op.create_index(op.f("ix_events_series_id"), "events", ["series_id"], unique=False)
    op.create_index(op.f("ix_events_starts_at"), "events", ["starts_at"], unique=False)
    create_content_table(
        "flights",
        sa.Column("flight_no", sa.Text(), nullable=False),
        sa.Column("airline", sa.Text(), nullable=False),
        sa.Column("origin", sa.Text(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("estimated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("is_private_jet", sa.Boolean(), nullable=False),
    )
    op.create_index(op.f("ix_flights_estimated_at"), "flights", ["estimated_at"], unique=False)
    op.create_index(op.f("ix_flights_scheduled_at"), "flights", ["scheduled_at"], unique=False)
    create_content_table(
        "now_playing",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("artist", sa.Text(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
    )
    create_content_table(
        "podcast_episodes",
        sa.Column("show_title", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("audio_url", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
        sa.Column(
            "podcast_id", sa.Text(), sa.Computed("md5(show_title)", persisted=True), nullable=False
        ),
    )
    op.create_index(
        op.f("ix_podcast_episodes_podcast_id"), "podcast_episodes", ["podcast_id"], unique=False
    )
    create_content_table(
        "quakes",
        sa.Column("magnitude", sa.Float(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("depth_km", sa.Float(), nullable=True),
        sa.Column("place", sa.Text(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(op.f("ix_quakes_occurred_at"), "quakes", ["occurred_at"], unique=False)
    create_content_table(
        "radio_shows",
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("host", sa.Text(), nullable=False),
        sa.Column("day", sa.Integer(), nullable=False),
        sa.Column("start", sa.Text(), nullable=False),
        sa.Column("end", sa.Text(), nullable=False),
    )
    create_content_table(
        "radio_station",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("stream_url", sa.Text(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=True),
    )
    create_content_table(
        "weather",
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("temp_c", sa.Float(), nullable=False),
        sa.Column("icon", sa.Text(), nullable=False),
        sa.Column("wind_bft", sa.Integer(), nullable=False),
        sa.Column("forecast", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
    )
    op.create_index(op.f("ix_weather_date"), "weather", ["date"], unique=False)
    create_content_table(
        "yachts",
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("length_m", sa.Float(), nullable=False),
        sa.Column("flag", sa.Text(), nullable=False),
        sa.Column("area", sa.Text(), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index(op.f("ix_yachts_seen_at"), "yachts", ["seen_at"], unique=False)
