"""Writes the EPSG systems and datum shifts of PROJ's database as JSON for geo/crs/registry.ts.

Requires GDAL's Python bindings. Usage: python3 generate.py PROJ_DB OUTPUT_JSON
"""

import json
import math
import re
import sqlite3
import sys

from osgeo import gdal, osr

WGS84_CODE = 4326
TRANSLATION_METHOD, POSITION_VECTOR_METHOD, COORDINATE_FRAME_METHOD = 9603, 9606, 9607
MOLODENSKY_BADEKAS_METHOD, LONGITUDE_ROTATION_METHOD = 9636, 9601
ARC_SECOND_RAD = math.radians(1 / 3600)
GRS80_SEMI_MAJOR_AXIS_M = 6378137
COMMON_PROJECTION = re.compile(r"\+proj=(tmerc|utm|lcc|aea) (?!.*\+axis)")
COINCIDES_WITH_WGS84 = f"""IN (SELECT source_crs_code FROM helmert_transformation_table
  WHERE target_crs_code = {WGS84_CODE} AND tx = 0 AND ty = 0 AND tz = 0 AND NOT deprecated)"""

database = sqlite3.connect(f"file:{sys.argv[1]}?mode=ro", uri=True)
database.row_factory = sqlite3.Row
unit_factors = dict(
    map(tuple, database.execute("SELECT code, conv_factor FROM unit_of_measure WHERE auth_name = 'EPSG'"))
)


def to_position_vector(row):
    """Returns the parameters of +towgs84, in metres, arc seconds and parts per million."""
    translation = [row[key] * unit_factors[row["translation_uom_code"]] for key in ("tx", "ty", "tz")]
    if row["method_code"] == TRANSLATION_METHOD:
        return translation
    sign = 1 if row["method_code"] == POSITION_VECTOR_METHOD else -1
    rx, ry, rz = (sign * row[key] * unit_factors[row["rotation_uom_code"]] for key in ("rx", "ry", "rz"))
    scale = row["scale_difference"] * unit_factors[row["scale_difference_uom_code"]]
    if row["method_code"] == MOLODENSKY_BADEKAS_METHOD:
        # Moves the centre of rotation and scaling from the pivot to the origin.
        x, y, z = row["px"], row["py"], row["pz"]
        rotated = (x - rz * y + ry * z, rz * x + y - rx * z, -ry * x + rx * y + z)
        translation = [t + p - (1 + scale) * r for t, p, r in zip(translation, (x, y, z), rotated)]
    return translation + [angle / ARC_SECOND_RAD for angle in (rx, ry, rz)] + [scale * 1e6]


def select_shifts(code, other_condition, is_inverse=False):
    """Returns [west, south, east, north, *parameters] in PROJ's order: accuracy, then extent.

    With is_inverse, selects the shifts that end at code and negates them, which is exact to about 1 cm.
    """
    own_column, other_column = ("target", "source") if is_inverse else ("source", "target")
    sign = -1 if is_inverse else 1
    rows = database.execute(
        f"""SELECT shift.*, west_lon, south_lat, east_lon, north_lat
        FROM helmert_transformation_table AS shift
        JOIN usage ON object_table_name = 'helmert_transformation'
          AND object_auth_name = shift.auth_name AND object_code = shift.code
        JOIN extent ON extent.auth_name = extent_auth_name AND extent.code = extent_code
        WHERE shift.auth_name = 'EPSG' AND NOT shift.deprecated AND {own_column}_crs_code = ?
          AND {other_column}_crs_code {other_condition} AND method_code IN (?, ?, ?, ?)
          AND NOT EXISTS (
            SELECT 1 FROM supersession JOIN helmert_transformation_table AS replacement
              ON replacement.auth_name = replacement_auth_name AND replacement.code = replacement_code
            WHERE superseded_table_name = 'helmert_transformation' AND superseded_code = shift.code
              AND same_source_target_crs)
        ORDER BY coalesce(accuracy, 999),
          (east_lon - west_lon + 360 * (east_lon < west_lon)) * (north_lat - south_lat), shift.code DESC""",
        (code, TRANSLATION_METHOD, POSITION_VECTOR_METHOD, COORDINATE_FRAME_METHOD, MOLODENSKY_BADEKAS_METHOD),
    )
    return [
        [row["west_lon"], row["south_lat"], row["east_lon"], row["north_lat"]]
        + [round(sign * value, 5) for value in to_position_vector(row)]
        for row in rows
    ]


def list_shifts(code):
    """Prefers shifts to WGS84, then to a datum that coincides with it, such as ETRS89, and then from WGS84."""
    if code == WGS84_CODE:
        return []
    rotation = database.execute(
        "SELECT target_crs_code FROM other_transformation WHERE auth_name = 'EPSG'"
        " AND source_crs_code = ? AND method_code = ? AND NOT deprecated ORDER BY code",
        (code, LONGITUDE_ROTATION_METHOD),
    ).fetchone()
    # Only a rotation that is the prime meridian gets applied, which excludes that of Tokyo 1892.
    has_own_meridian = float(load_system(code).GetAttrValue("PRIMEM", 1)) != 0
    greenwich_code = rotation[0] if rotation and has_own_meridian else code
    return (
        select_shifts(greenwich_code, f"= {WGS84_CODE}")
        or select_shifts(greenwich_code, COINCIDES_WITH_WGS84)
        or select_shifts(greenwich_code, f"= {WGS84_CODE}", is_inverse=True)
    )


def load_system(code):
    system = osr.SpatialReference()
    system.ImportFromEPSG(code)
    return system


def list_datum_names(row, system):
    """Returns the names in WKT 1, ESRI's WKT and WKT 2, normalized as in registry.ts."""
    aliases = database.execute(
        """SELECT alt_name FROM alias_name
        WHERE table_name = 'geodetic_datum' AND auth_name = 'EPSG' AND code = :code AND source = 'ESRI'
        UNION SELECT name FROM geodetic_datum WHERE auth_name = 'EPSG' AND code = :code""",
        {"code": row["datum_code"]},
    )
    names = [system.GetAttrValue("DATUM"), *(alias[0] for alias in aliases)]
    return sorted({re.sub(r"^d_| ensemble$|[^a-z0-9]", "", name.lower()) for name in names})


def calculate_authalic_radius(system):
    """Returns the radius, in metres, of the sphere that has the area of the system's ellipsoid."""
    a, b = system.GetSemiMajor(), system.GetSemiMinor()
    eccentricity = math.sqrt(1 - (b / a) ** 2)
    return math.sqrt((a**2 + b**2 * math.atanh(eccentricity) / eccentricity) / 2)


def format_projection(system):
    """Returns a PROJ string without a datum, or None when the method has no such string."""
    try:
        definition = system.ExportToProj4()
    except RuntimeError:
        return None
    definition = re.sub(r" \+((datum|ellps|towgs84|nadgrids|pm)=\S+|no_defs|wktext|units=m\b)", "", definition)
    # proj4 throws on +R_A in an azimuthal projection.
    if "+R_A" in definition:
        definition = definition.replace("+R_A", f"+R={calculate_authalic_radius(system):.2f}")
    meridian_deg = float(system.GetAttrValue("PRIMEM", 1))
    return definition + (f" +pm={meridian_deg}" if meridian_deg else "")


def list_horizontal_codes():
    """Returns (code, code of its horizontal part) for each compound and geographic 3D system."""
    return database.execute(
        """SELECT code, horiz_crs_code FROM compound_crs WHERE auth_name = 'EPSG' AND NOT deprecated
        UNION SELECT crs_3d.code, min(crs_2d.code)
        FROM geodetic_crs AS crs_3d JOIN geodetic_crs AS crs_2d USING (auth_name, datum_code, name, deprecated)
        WHERE auth_name = 'EPSG' AND NOT deprecated AND crs_3d.type = 'geographic 3D' AND crs_2d.type = 'geographic 2D'
        GROUP BY crs_3d.code"""
    )


def build_registry():
    datums, systems = {}, {}
    geographic_rows = database.execute(
        "SELECT * FROM geodetic_crs WHERE auth_name = 'EPSG' AND type = 'geographic 2D' AND NOT deprecated"
    ).fetchall()
    for row in geographic_rows:
        system = load_system(row["code"])
        shifts = list_shifts(row["code"])
        # A registered datum on GRS80 without a published shift is geocentric.
        if not shifts and system.GetSemiMajor() != GRS80_SEMI_MAJOR_AXIS_M:
            continue
        datums[row["code"]] = {
            "names": list_datum_names(row, system),
            "ellipsoid": f"+a={system.GetSemiMajor():.12g} +rf={system.GetInvFlattening():.12g}",
            "shifts": shifts if any(any(shift[4:]) for shift in shifts) else [],
        }
        if system.GetAngularUnitsName().startswith("degree"):
            systems[row["code"]] = [row["name"], row["code"], format_projection(system)]
    for row in database.execute("SELECT * FROM projected_crs WHERE auth_name = 'EPSG' AND NOT deprecated"):
        projection = row["geodetic_crs_code"] in datums and format_projection(load_system(row["code"]))
        if projection:
            systems[row["code"]] = [row["name"], row["geodetic_crs_code"], projection]
    esri_names = database.execute(
        "SELECT alt_name, code FROM alias_name WHERE table_name = 'projected_crs' AND auth_name = 'EPSG'"
        " AND source = 'ESRI'"
    )
    # The other projections are read from their parameters, so their names are not needed.
    codes_by_esri_name = {
        name: code for name, code in esri_names if code in systems and not COMMON_PROJECTION.match(systems[code][2])
    }
    version = database.execute("SELECT value FROM metadata WHERE key = 'EPSG.VERSION'").fetchone()[0]
    return {
        "source": f"EPSG Geodetic Parameter Dataset {version}, IOGP",
        "datums": datums,
        "systems": systems,
        "codesByEsriName": codes_by_esri_name,
        "horizontalCodes": {code: horizontal for code, horizontal in list_horizontal_codes() if horizontal in systems},
    }


gdal.UseExceptions()
with open(sys.argv[2], "w", encoding="utf-8") as output:
    json.dump(build_registry(), output, separators=(",", ":"), ensure_ascii=False)
