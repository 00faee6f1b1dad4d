#!/usr/bin/env bash
# Rewrites prompts/ from the texts below. It needs espeak-ng and ffmpeg.
set -euo pipefail
cd "$(dirname "$0")/.."

declare -A VOICE_BY_LANGUAGE=([en]=en-us [es]=es-419 [zh-Hans]=cmn-latn-pinyin)

synthesize_prompt() {
  local language=$1 name=$2 text=$3
  mkdir -p "prompts/$language"
  espeak-ng -v "${VOICE_BY_LANGUAGE[$language]}" -s 155 --stdout "$text" |
    ffmpeg -loglevel error -y -i - -ac 1 -ar 8000 -bitexact "prompts/$language/$name.wav"
}

synthesize_prompt en menu 'You have a visitor. Press 1 to talk, or 9 to open the door.'
synthesize_prompt en door-opened 'The door is open.'
synthesize_prompt en door-failed 'There was a problem opening the door.'
synthesize_prompt en audio-failed 'The sound from the entrance is not connected yet.'
synthesize_prompt en call-ended 'This call has ended.'
synthesize_prompt en test-call 'This is a test call. Visitors can reach you on this phone.'

synthesize_prompt es menu 'Tiene una visita. Marque 1 para hablar, o 9 para abrir la puerta.'
synthesize_prompt es door-opened 'La puerta está abierta.'
synthesize_prompt es door-failed 'Hubo un problema al abrir la puerta.'
synthesize_prompt es audio-failed 'El sonido de la entrada aún no está conectado.'
synthesize_prompt es call-ended 'Esta llamada ha terminado.'
synthesize_prompt es test-call 'Esta es una llamada de prueba. Sus visitas pueden llamarle a este teléfono.'

synthesize_prompt zh-Hans menu '您有访客。通话请按一，开门请按九。'
synthesize_prompt zh-Hans door-opened '门已打开。'
synthesize_prompt zh-Hans door-failed '开门时出现问题。'
synthesize_prompt zh-Hans audio-failed '门口的声音尚未接通。'
synthesize_prompt zh-Hans call-ended '通话已结束。'
synthesize_prompt zh-Hans test-call '这是测试电话。访客可以通过这部电话联系您。'
