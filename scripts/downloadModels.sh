#!/usr/bin/env bash
# Downloads the photo models from Google into DIRECTORY. It keeps a file only if its SHA-256 is
# right, and exits with 3 if it has the pose models but cannot reach a classifier's address.
# Usage: scripts/downloadModels.sh DIRECTORY
set -euo pipefail

POSE_PACKAGE=@mediapipe/pose@0.5.1675469404
FOOD_URL='https://tfhub.dev/google/lite-model/aiy/vision/classifier/food_V1/1?lite-format=tflite'
LABELER_URL='https://storage.googleapis.com/mediapipe-assets/mobile_object_labeler_v1.tflite'

model_directory=${1:?Usage: scripts/downloadModels.sh DIRECTORY}
download_directory=$(mktemp -d)
trap 'rm -rf "$download_directory"' EXIT
mkdir -p "$model_directory"

# Arguments: the downloaded file, its name in model_directory, and its SHA-256.
copy_verified() {
  shasum --algorithm 256 --check --quiet <<<"$3  $1" && install -m 644 "$1" "$model_directory/$2"
}

# Arguments: the URL, then the name and SHA-256. A wrong SHA-256 exits with 1.
download_verified() {
  curl --fail --silent --show-error --location --connect-timeout 10 --max-time 300 \
    --output "$download_directory/$2" "$1" || exit 3
  copy_verified "$download_directory/$2" "$2" "$3"
}

archive=$(npm pack --silent --pack-destination "$download_directory" "$POSE_PACKAGE")
tar -xzf "$download_directory/$archive" -C "$download_directory"
# The package's only packed asset is the detector, unchanged.
copy_verified "$download_directory/package/pose_solution_packed_assets.data" pose_detection.tflite \
  a63c614bef30d35947f13be361820b1e4e3bec9cfeebf4d11216a18373108e85
copy_verified "$download_directory/package/pose_landmark_full.tflite" pose_landmark_full.tflite \
  e9a5c5cb17f736fafd4c2ec1da3b3d331d6edbe8a0d32395855aeb2cdfd64b9f

download_verified "$LABELER_URL" object_labeler.tflite \
  9400671e04685f5277edd3052a311cc51533de9da94255c52ebde1e18484c77c
download_verified "$FOOD_URL" aiy_food_v1.tflite \
  03dd6d9129501f97be00775d9e17b5d9ad13be730149352adb8f4ca953b7a650
