package upload

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
)

const (
	gpsText = "GPS 30.0444N 31.2357E"
	// onePixelWebP is a lossless 1 x 1 image.
	onePixelWebP = "UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA=="
)

func encodePNG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	return encoded.Bytes()
}

// encodeRotatedPhoto returns a JPEG with a white left half and EXIF
// orientation 6, so that its white half is on top when it is upright.
func encodeRotatedPhoto(t testing.TB, width, height int) []byte {
	t.Helper()
	photo := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(photo, image.Rect(0, 0, width/2, height), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, photo, nil))

	const orientationEntry = "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"
	exif := []byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01" + orientationEntry + "\x00\x00\x00\x00" + gpsText)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exif)+2))
	return slices.Concat(encoded.Bytes()[:2], segmentHeader, exif, encoded.Bytes()[2:])
}

// encodePNGHeader returns a small PNG whose header claims the given dimensions.
func encodePNGHeader(t testing.TB, width, height uint32) []byte {
	t.Helper()
	data := encodePNG(t, image.NewGray(image.Rect(0, 0, 1, 1)))
	binary.BigEndian.PutUint32(data[16:], width)
	binary.BigEndian.PutUint32(data[20:], height)
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))
	return data
}

func reencodeAndDecode(t *testing.T, data []byte) image.Image {
	t.Helper()
	_, err := validateImageHeader(data)
	require.NoError(t, err)
	reencoded, err := reencodeImage(data)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(reencoded))
	require.NoError(t, err)
	return decoded
}

func isLight(pixel color.Color) bool {
	red, _, _, _ := pixel.RGBA()
	return red > 0x8000
}

func TestPhotoIsTurnedUpright(t *testing.T) {
	t.Parallel()
	upright := reencodeAndDecode(t, encodeRotatedPhoto(t, 4000, 3000))

	assert.Equal(t, image.Pt(3000, 4000), upright.Bounds().Size())
	assert.True(t, isLight(upright.At(1500, 100)))
	assert.False(t, isLight(upright.At(1500, 3900)))
}

func TestMetadataIsRemoved(t *testing.T) {
	reencoded, err := reencodeImage(encodeRotatedPhoto(t, 40, 30))

	require.NoError(t, err)
	assert.NotContains(t, string(reencoded), "Exif")
	assert.NotContains(t, string(reencoded), gpsText)
}

func TestTransparencyBecomesWhite(t *testing.T) {
	flattened := reencodeAndDecode(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.True(t, isLight(flattened.At(4, 4)))
}

func TestWebPIsAccepted(t *testing.T) {
	data, err := base64.StdEncoding.DecodeString(onePixelWebP)
	require.NoError(t, err)

	assert.Equal(t, image.Pt(1, 1), reencodeAndDecode(t, data).Bounds().Size())
}

func TestOtherImageFormatsAreRefused(t *testing.T) {
	var encoded bytes.Buffer
	require.NoError(t, gif.Encode(&encoded, image.NewGray(image.Rect(0, 0, 8, 8)), nil))

	_, err := validateImageHeader(encoded.Bytes())

	assert.True(t, apperror.HasCode(err, api.ErrorCodeInvalidImage))
}

func TestExcessiveDimensionsAreRefusedBeforeDecoding(t *testing.T) {
	for _, size := range [][2]uint32{{10_001, 1}, {4000, 4001}} {
		_, err := validateImageHeader(encodePNGHeader(t, size[0], size[1]))

		assert.True(t, apperror.HasCode(err, api.ErrorCodeImageTooLarge), size)
	}
}

func FuzzImageIsReencodedOrRefused(f *testing.F) {
	f.Add(encodeRotatedPhoto(f, 16, 8))
	f.Add(encodePNG(f, image.NewNRGBA(image.Rect(0, 0, 4, 4))))
	f.Add(encodePNGHeader(f, 100, 100))
	f.Fuzz(func(t *testing.T, data []byte) {
		if _, err := validateImageHeader(data); err != nil {
			return
		}
		if _, err := reencodeImage(data); err != nil {
			assert.True(t, apperror.HasCode(err, api.ErrorCodeInvalidImage), err)
		}
	})
}
