// Mustache templates. Every value is in double braces, which escape it.
import { REPORT_STYLES } from './reportStyles';

const STAR_PATH = 'm12 2 3.1 6.3 6.9 1-5 4.9 1.2 6.8-6.2-3.2L5.8 21 7 14.2 2 9.3l6.9-1z';

export const REPORT_PARTIALS = {
  fact: `
    <div class="fact{{#isTotal}} total{{/isTotal}}">
      <dt>{{label}}{{#caption}} <small>({{caption}})</small>{{/caption}}</dt>
      <dd{{#energyColors}} class="energy" style="background: {{background}}; color: {{foreground}}"{{/energyColors}}>{{value}}</dd>
    </div>`,

  // The radius makes the circumference 100, so the score is the length of its arc.
  score: `
    <div class="score">
      <svg viewBox="0 0 36 36">
        <circle cx="18" cy="18" r="15.915" class="track" />
        <circle cx="18" cy="18" r="15.915" stroke="{{color}}" stroke-dasharray="{{score}} 100" transform="rotate(-90 18 18)" />
        <text x="18" y="22.5">{{score}}</text>
      </svg>
      <p><b>{{name}}</b>{{#coverage}}<br><small>{{coverage}}</small>{{/coverage}}</p>
    </div>`,

  ratingTable: `
    <table>
      <thead><tr><td></td>{{#memberNames}}<th>{{.}}</th>{{/memberNames}}</tr></thead>
      <tbody>{{#rows}}
        <tr>
          <th>{{name}}</th>
          {{#cells}}
          <td aria-label="{{starsLabel}}">{{#stars}}<svg class="star{{#isFilled}} filled{{/isFilled}}" viewBox="0 0 24 24"><path d="${STAR_PATH}" /></svg>{{/stars}}{{^stars}}–{{/stars}}</td>
          {{/cells}}
        </tr>
      {{/rows}}</tbody>
    </table>`,
};

export const REPORT_TEMPLATE = `<!doctype html>
<html lang="{{locale}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{addressLabel}}</title>
  <style>${REPORT_STYLES}</style>
</head>
<body>
  <header>
    {{#cover}}<img src="{{dataUri}}" alt="">{{/cover}}
    <div class="banner">
      <div class="title">
        <p>{{labels.report}}</p>
        <h1>{{addressLabel}}</h1>
      </div>
      <p class="price"><b>{{price.value}}</b><br>{{price.caption}}</p>
    </div>
    <dl class="layout">{{#layout}}<div><dt>{{label}}</dt><dd>{{value}}</dd></div>{{/layout}}</dl>
  </header>

  {{#scores.length}}
  <section class="unbroken">
    <h2>{{labels.scores}} <small>{{labels.scoreScale}}</small></h2>
    <div class="scores">{{#scores}}{{>score}}{{/scores}}</div>
  </section>
  {{/scores.length}}

  <div class="columns unbroken">
    <section>
      <h2>{{labels.costs}}</h2>
      <dl>{{#costs}}{{>fact}}{{/costs}}</dl>
    </section>
    <section>
      <h2>{{labels.details}}</h2>
      <dl>{{#details}}{{>fact}}{{/details}}</dl>
      {{#listingUrl}}<p class="fact"><a href="{{listingUrl}}">{{labels.listing}}</a></p>{{/listingUrl}}
    </section>
  </div>

  <div{{#isSideBySide}} class="columns unbroken"{{/isSideBySide}}>
    {{#prosAndCons}}
    <section class="panel {{field}}"><h2>{{label}}</h2><p class="text">{{text}}</p></section>
    {{/prosAndCons}}
  </div>

  {{#ratingTables.length}}
  <section class="unbroken">
    <h2>{{labels.ratings}}</h2>
    {{#ratingTables}}{{>ratingTable}}{{/ratingTables}}
  </section>
  {{/ratingTables.length}}

  {{#problems.length}}
  <section class="unbroken">
    <h2>{{labels.problems}}</h2>
    <ul>{{#problems}}<li>{{.}}</li>{{/problems}}</ul>
  </section>
  {{/problems.length}}

  {{#notes}}
  <section><h2>{{label}}</h2><p class="text">{{text}}</p></section>
  {{/notes}}

  {{#photoRows.length}}
  <section>
    <h2>{{labels.photos}}</h2>
    {{! Widths in proportion to the aspect ratios give a row one height, without cropping. }}
    {{#photoRows}}
    <div class="photos unbroken">
      {{#rowImages}}<img src="{{dataUri}}" alt="" style="flex-grow: {{aspectRatio}}">{{/rowImages}}
    </div>
    {{/photoRows}}
  </section>
  {{/photoRows.length}}
  {{#labels.missingPhotos}}<section><small>{{.}}</small></section>{{/labels.missingPhotos}}
</body>
</html>`;
