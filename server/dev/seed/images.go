package seed

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"

	"github.com/google/uuid"
	"golang.org/x/image/font"
	"golang.org/x/image/font/gofont/gobold"
	"golang.org/x/image/font/gofont/goregular"
	"golang.org/x/image/font/opentype"
	"golang.org/x/image/math/fixed"

	"tammeni.app/server/internal/api"
)

const (
	documentWidth  = 400
	documentMargin = 24
	headerHeight   = 112
	rowHeight      = 48
)

var (
	licenseColor = color.RGBA{R: 0x1d, G: 0x3f, B: 0x72, A: 0xff}
	receiptColor = color.RGBA{R: 0x1e, G: 0x7a, B: 0x46, A: 0xff}
	dividerColor = color.Gray{Y: 0xe4}
	labelColor   = color.Gray{Y: 0x66}
)

// document is a drawn stand-in for a photographed license or a transfer receipt.
type document struct {
	color    color.Color
	title    string
	headline string
	rows     []documentRow
}

type documentRow struct{ label, value string }

func (s *seeder) uploadDocument(ctx context.Context, ownerID uuid.UUID, purpose api.UploadPurpose, content document) (string, error) {
	picture, err := drawDocument(content)
	if err != nil {
		return "", err
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, picture, &jpeg.Options{Quality: 90}); err != nil {
		return "", fmt.Errorf("encode %s image: %w", purpose, err)
	}
	return s.services.Uploads.Create(ctx, ownerID, purpose, &encoded)
}

func drawDocument(content document) (image.Image, error) {
	regularFace, err := loadFace(goregular.TTF, 16)
	if err != nil {
		return nil, err
	}
	boldFace, err := loadFace(gobold.TTF, 26)
	if err != nil {
		return nil, err
	}
	canvas := image.NewRGBA(image.Rect(0, 0, documentWidth, headerHeight+rowHeight*(len(content.rows)+1)))
	fillRectangle := func(bounds image.Rectangle, fill color.Color) {
		draw.Draw(canvas, bounds, image.NewUniform(fill), image.Point{}, draw.Src)
	}
	drawText := func(text string, face font.Face, fill color.Color, x, baseline int) {
		drawer := font.Drawer{Dst: canvas, Src: image.NewUniform(fill), Face: face, Dot: fixed.P(x, baseline)}
		drawer.DrawString(text)
	}

	fillRectangle(canvas.Bounds(), color.White)
	fillRectangle(image.Rect(0, 0, documentWidth, headerHeight), content.color)
	drawText(content.title, regularFace, color.White, documentMargin, 42)
	drawText(content.headline, boldFace, color.White, documentMargin, 82)
	baseline := headerHeight + 30
	for _, row := range content.rows {
		valueWidth := font.MeasureString(regularFace, row.value).Ceil()
		drawText(row.label, regularFace, labelColor, documentMargin, baseline)
		drawText(row.value, regularFace, color.Black, documentWidth-documentMargin-valueWidth, baseline)
		fillRectangle(image.Rect(documentMargin, baseline+18, documentWidth-documentMargin, baseline+19), dividerColor)
		baseline += rowHeight
	}
	drawText("SAMPLE - not a real document", regularFace, content.color, documentMargin, baseline)
	return canvas, nil
}

func loadFace(fontFile []byte, size float64) (font.Face, error) {
	parsed, err := opentype.Parse(fontFile)
	if err != nil {
		return nil, fmt.Errorf("parse font: %w", err)
	}
	return opentype.NewFace(parsed, &opentype.FaceOptions{Size: size, DPI: 72})
}
