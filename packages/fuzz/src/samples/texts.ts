/* Input in the styles of other programs and of people, which our writers never produce. */

export const GPX_TEXTS = [
  `<?xml version="1.0" encoding="ISO-8859-1"?><!DOCTYPE gpx [<!ENTITY e "x">]><!-- saved -->
<gpx version="1.1" creator="Receiver"><metadata><name>Trip</name></metadata>
<wpt lat="47.1" lon='10.1'><ele>500</ele><time>2024-03-15T10:00:00+01:00</time><name>A &amp; B</name>
<desc><![CDATA[<b>x</b>]]></desc><link href="a.html"/><extensions><g:A><g:Depth>2.5</g:Depth></g:A></extensions></wpt>
<rte><name>Route</name><rtept lat="47" lon="179"/><rtept lat="48" lon="-179"></rtept></rte>
<trk><name>Walk</name><trkseg><trkpt lat="47" lon="10"><ele>5</ele><time>2024-03-15T10:00:00Z</time></trkpt>
<trkpt lat="47.1" lon="10.1"/></trkseg><trkseg><trkpt lat="47.2" lon="10.2"/></trkseg></trk></gpx>`,
];

export const KML_TEXTS = [
  `<kml><Document><name>Sites</name><Schema id="s"><SimpleField name="n" type="int"/></Schema>
<Folder><name>Wells</name><Placemark><name>A</name><description>a<br>b <img src="a.jpg"></description>
<TimeStamp><when>2024-03-15</when></TimeStamp><ExtendedData><Data name="d"><value>1.5</value></Data>
<SchemaData schemaUrl="#s"><SimpleData name="n">7</SimpleData></SchemaData></ExtendedData>
<MultiGeometry><Point><coordinates>10, 47,5</coordinates></Point>
<LineString><coordinates>179,47 -179,48</coordinates></LineString>
<Polygon><outerBoundaryIs><LinearRing><coordinates>0,80 120,80 -120,80 0,80</coordinates></LinearRing></outerBoundaryIs></Polygon>
</MultiGeometry></Placemark></Folder><NetworkLink><Link><href>b.kml</href></Link></NetworkLink>
<Placemark><gx:Track><when>2024-03-15T10:00:00Z</when><when>2024-03-15T10:01:00Z</when>
<gx:coord>10 47 5</gx:coord><gx:coord>10.1 47 6</gx:coord></gx:Track></Placemark></Document></kml>`,
];

export const GEOJSON_TEXTS = [
  `{"type":"FeatureCollection","name":"Sites","crs":{"properties":{"name":"EPSG:3857"}},"links":[{"a":1},{"a":2}],
"features":[{"type":"Feature","id":1,"properties":{"a":"x\\"}","b":[1,{"c":null}],"d":"2024-03-15","e":1.5},
"geometry":{"type":"MultiPolygon","coordinates":[[[[0,0],[4000,0],[4000,4000],[0,0]]]]}}]}`,
  `{"type":"Feature","properties":null,"geometry":{"type":"GeometryCollection","geometries":[
{"type":"MultiPoint","coordinates":[[1,2,3],[4,5]]},{"type":"LineString","coordinates":[[170,2],[190,4]]}]}}
{"type":"Point","coordinates":[10,47]}`,
];

export const CSV_TEXTS = [
  'Wells\n\nname;lat;lon;depth;date\n"A;1";47,1;10,1;1.234,5;15/03/2024\r\nB;47°30\'10"N;10 15 E;2;1 Mar 2024\n',
  'x,y,z,note\n530123.5,180456.5,12,"a ""b""\nc"\n530200,180500,13,d\n',
  'id\tlocation\n1\t47.1, 10.1\n2\t32T 583000 5217000\n',
  `id,WKT
1,"POINT Z (10 47 5)"
2,"MULTIPOINT ((1 2),(3 4))"
3,"SRID=4326;MULTIPOLYGON (((0 0,4 0,4 4,0 0),(2 1,3 1,3 2,2 1)))"
4,"GEOMETRYCOLLECTION (POINT EMPTY,LINESTRING M (1 2 3,4 5 6))"
`,
];

export const CRS_TEXTS = [
  'urn:ogc:def:crs:EPSG::27700',
  'GEOGCS["A",DATUM["B",SPHEROID["C",6378388,297],TOWGS84[-87,-98,-121,0,0,0,0]],PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]]',
  'PROJCS["British_National_Grid",GEOGCS["GCS_OSGB_1936",DATUM["D_OSGB_1936",SPHEROID["Airy_1830",6377563.396,299.3249646]],PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",400000.0],PARAMETER["False_Northing",-100000.0],PARAMETER["Central_Meridian",-2.0],PARAMETER["Scale_Factor",0.9996012717],PARAMETER["Latitude_Of_Origin",49.0],UNIT["Meter",1.0]],VERTCS["ODN"]',
  'PROJCS["A",GEOGCS["WGS 84",DATUM["WGS_1984",SPHEROID["WGS 84",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["degree",0.0174532925199433]],PROJECTION["Lambert_Conformal_Conic_2SP"],PARAMETER["standard_parallel_1",49],PARAMETER["standard_parallel_2",44],PARAMETER["latitude_of_origin",46.5],PARAMETER["central_meridian",3],UNIT["metre",1,AUTHORITY["EPSG","9001"]]]',
];

export const COORDINATE_TEXTS = [
  '(47.123, -10.5)',
  '47°30\'10.5"N 10°15\'20"E',
  'S 33 52,5 E 151 12,5',
  '32T 583000 5217000',
  '32T NT 83000 17000',
  'geo:0,0;crs=wgs84?q=47.1,10.1(Well)',
];

export const NUMBER_TEXTS = ['-12.5', '1,5000', '1234567,5', '.5', '+1.5e-3'];
