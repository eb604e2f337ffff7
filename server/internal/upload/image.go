package upload

import (
	"bytes"
	"fmt"
	"image"
	"image/draw"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"tammeni.app/server/internal/api"
	"tammeni.app/server/internal/apperror"
)

const (
	// MaxImageSize bounds an uploaded file, in bytes.
	MaxImageSize = 5 << 20

	maxImageSide       = 10_000
	maxImagePixelCount = 16_000_000
	jpegQuality        = 85
)

var acceptedFormats = []string{"jpeg", "png", "webp"}

// validateImageHeader checks the format and the dimensions without decoding
// any pixel, and returns the number of pixels.
func validateImageHeader(data []byte) (int64, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || !slices.Contains(acceptedFormats, format) || header.Width < 1 || header.Height < 1 {
		return 0, newInvalidImageError()
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if max(header.Width, header.Height) > maxImageSide || pixelCount > maxImagePixelCount {
		return 0, apperror.New(api.ErrorCodeImageTooLarge, "the image is %d x %d; the limits are %d pixels a side and %d in total",
			header.Width, header.Height, maxImageSide, maxImagePixelCount)
	}
	return pixelCount, nil
}

// reencodeImage returns an upright JPEG without metadata. data must have passed validateImageHeader.
func reencodeImage(data []byte) ([]byte, error) {
	decoded, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return nil, newInvalidImageError()
	}
	var output bytes.Buffer
	if err := jpeg.Encode(&output, flattenImage(decoded), &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return output.Bytes(), nil
}

// flattenImage draws source on white, because JPEG would turn transparency black.
func flattenImage(source image.Image) image.Image {
	if _, isOpaque := source.(*image.YCbCr); isOpaque {
		return source
	}
	flattened := image.NewRGBA(source.Bounds())
	draw.Draw(flattened, flattened.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(flattened, flattened.Bounds(), source, source.Bounds().Min, draw.Over)
	return flattened
}

func newInvalidImageError() error {
	return apperror.New(api.ErrorCodeInvalidImage, "the body is not a complete JPEG, PNG or WebP image")
}
