"""Small source documents with overridable parts."""

FDSN_HEADER = "#EventID|Time|Latitude|Longitude|Depth/km|Magnitude|EventLocationName|EventType"


def build_fdsn_line(event_id="q1", *, time="2027-06-29T07:00:00", magnitude="3.4", event_type=""):
    return f"{event_id}|{time}|38.02|20.18|12|{magnitude}|Ionian Sea|{event_type}"


def build_fdsn_text(*lines):
    return "\n".join([FDSN_HEADER, *lines, ""]).encode()


def build_feed(*items, channel="<title>Island Voices</title>"):
    namespaces = (
        'xmlns:content="http://purl.org/rss/1.0/modules/content/" '
        'xmlns:dc="http://purl.org/dc/elements/1.1/" '
        'xmlns:itunes="http://www.itunes.com/dtds/podcast-1.0.dtd" '
        'xmlns:media="http://search.yahoo.com/mrss/"'
    )
    body = "".join(f"<item>{item}</item>" for item in items)
    return f'<rss version="2.0" {namespaces}><channel>{channel}{body}</channel></rss>'


def build_vevent(*lines, uid="e1", start="DTSTART:20270703T180000Z"):
    return "\r\n".join(
        ["BEGIN:VEVENT", f"UID:{uid}", "SUMMARY:Όρνιθες", start, *lines, "END:VEVENT"]
    )


def build_calendar(*events):
    return "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *events, "END:VCALENDAR", ""])


def build_post(post_id=7, *, title="New pier", site="https://news.example.com", **overrides):
    return {
        "id": post_id,
        "guid": {"rendered": f"{site}/?p={post_id}"},
        "date_gmt": "2027-06-28T09:00:00",
        "link": f"{site}/posts/{post_id}/",
        "title": {"rendered": title},
        "content": {"rendered": "<p>The first ship is due on Friday.</p>", "protected": False},
        "excerpt": {"rendered": "<p>The first ship [&hellip;]</p>"},
        "sticky": False,
    } | overrides


def build_media_playlist(sequence=1, *, suffix="", query="", duration=6):
    return (
        f"#EXTM3U\n#EXT-X-TARGETDURATION:{duration}\n#EXT-X-MEDIA-SEQUENCE:{sequence}\n"
        f"#EXTINF:{duration},\n{sequence}.ts{query}\n{suffix}"
    ).encode()
